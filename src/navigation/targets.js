export const showTab = (navigation, screen, params) =>
  navigation.navigate('Tabs', {screen, params}, {pop: true});

/** Opens what an inbox entry or an alert is about. */
export function openTarget(navigation, {kind, targetId, messagePosition}) {
  if (kind === 'mention') {
    navigation.push('Thread', {
      threadId: targetId,
      landsOn: Number(messagePosition),
    });
  } else if (targetId) {
    navigation.push('Document', {id: targetId});
  } else {
    showTab(navigation, 'Dashboard');
  }
}
