/** Mail apps only follow web links, so this page hands over to the app. */
export const openInAppUrl = ({settings}, screen) =>
  [settings.PUBLIC_URL, 'open', screen].filter(Boolean).join('/');

export const sharedUrl = ({settings}, token) =>
  `${settings.PUBLIC_URL}/s/${token}`;
