export const showTab = (navigation, screen, params) =>
  navigation.navigate('Tabs', {screen, params}, {pop: true});

/** Opens what an inbox entry or an alert is about. */
export function openTarget(navigation, {kind, targetId}) {
  if (kind === 'mention') {
    navigation.push('Thread', {threadId: targetId});
  } else if (targetId) {
    navigation.push('Document', {id: targetId});
  } else {
    showTab(navigation, 'Dashboard');
  }
}
