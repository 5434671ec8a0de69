import {NavigationContainer} from '@react-navigation/native';
import {render, screen} from '@testing-library/react-native';
import {Linking, Text} from 'react-native';
import {createLinking} from './linking';

async function pathsFollowedFrom(launchLink) {
  Linking.getInitialURL.mockResolvedValue(launchLink);
  const getStateFromPath = jest.fn();
  render(
    <NavigationContainer linking={{...createLinking(), getStateFromPath}}>
      <Text>Ready</Text>
    </NavigationContainer>,
  );
  await screen.findByText('Ready');
  return getStateFromPath.mock.calls.map(([path]) => path);
}

test('the app’s own link is followed', async () => {
  expect(await pathsFollowedFrom('foredue://documents/1')).toEqual([
    'documents/1',
  ]);
});

test.each([
  'file:///documents/a.pdf',
  'content://documents/1',
  'foredue-files:%5B%5D',
])('%s, which brings files, leads to no screen', async link => {
  expect(await pathsFollowedFrom(link)).toEqual([]);
});
