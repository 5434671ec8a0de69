import NetInfo from '@react-native-community/netinfo';
import {createConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function watchConnectivity() {
  const reports = [];
  createConnectivity('https://foredue.test').subscribe(isConnected =>
    reports.push(isConnected),
  );
  return {
    reports,
    settings: NetInfo.configure.mock.lastCall[0],
    changeNetwork: NetInfo.addEventListener.mock.lastCall[0],
  };
}

test('reachability is checked against our own server', () => {
  expect(watchConnectivity().settings).toMatchObject({
    reachabilityUrl: 'https://foredue.test/health',
    useNativeReachability: false,
  });
});

test('a network that is still being checked counts as connected', () => {
  const {reports, changeNetwork} = watchConnectivity();

  changeNetwork({isConnected: true, isInternetReachable: null});

  expect(reports).toEqual([true]);
});

test('a network that does not reach the server is offline', () => {
  const {reports, changeNetwork} = watchConnectivity();

  changeNetwork({isConnected: true, isInternetReachable: false});

  expect(reports).toEqual([true, false]);
});

test('any answer from the server, even a 503, means connected', async () => {
  const {reports, changeNetwork, settings} = watchConnectivity();
  changeNetwork({isConnected: true, isInternetReachable: false});

  await settings.reachabilityTest({status: 503});

  expect(reports).toEqual([true, false, true]);
});
