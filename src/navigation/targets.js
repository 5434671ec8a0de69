export const showTab = (navigation, screen, params) =>
  navigation.navigate('Tabs', {screen, params}, {pop: true});

/** `openedAt` clears whatever was being searched for there. */
export const showDocuments = (navigation, filters) =>
  showTab(navigation, 'Documents', {filters, openedAt: Date.now()});

/** Opens what an inbox entry or an alert is about. */
export function openTarget(
  navigation,
  {kind, targetId, expenseId, messagePosition},
) {
  if (kind === 'mention') {
    navigation.push('Thread', {
      threadId: targetId,
      landsOn: Number(messagePosition),
    });
  } else if (targetId) {
    navigation.push(expenseId ? 'Expense' : 'Document', {id: targetId});
  } else if (kind === 'restored') {
    navigation.navigate('Team');
  } else {
    showTab(navigation, 'Dashboard');
  }
}
