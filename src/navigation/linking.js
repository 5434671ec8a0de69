import {Linking} from 'react-native';

/** The links that open the app, for one run of it. */
export function createLinking() {
  let isLaunchLinkUsed = false;
  return {
    prefixes: ['foredue://'],
    config: {
      initialRouteName: 'Tabs',
      screens: {Document: 'documents/:id', Expense: 'expenses/:id'},
    },
    // The system gives the same link again to each workspace that is opened.
    getInitialURL() {
      const url = isLaunchLinkUsed ? null : Linking.getInitialURL();
      isLaunchLinkUsed = true;
      return url;
    },
  };
}
