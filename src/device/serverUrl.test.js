import {NativeModules} from 'react-native';
import {chooseServerUrl} from './serverUrl';

const loadScriptFrom = scriptURL =>
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({scriptURL});

test('the built-in address is used, without a last slash', () => {
  expect(chooseServerUrl('https://foredue.test/')).toBe('https://foredue.test');
});

test("a debug build calls port 3000 on Metro's host", () => {
  loadScriptFrom('http://192.168.1.20:8081/index.bundle?platform=ios');

  expect(chooseServerUrl('')).toBe('http://192.168.1.20:3000');
});

test('a debug build that started without Metro calls localhost', () => {
  loadScriptFrom('file:///Foredue.app/main.jsbundle');

  expect(chooseServerUrl('')).toBe('http://localhost:3000');
});
