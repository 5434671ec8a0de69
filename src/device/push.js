import {requestAlertPermission} from './alertPermission';

/** PushService with no vendor behind it: no token, and so no messages. */
export const push = {
  requestPermission: requestAlertPermission,
  getToken: async () => null,
  onMessage: () => () => {},
};
