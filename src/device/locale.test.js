import {getCountry} from 'react-native-localize';
import {readLocale} from './locale';

jest.mock('react-native-localize', () => ({
  getCountry: jest.fn(),
  getCurrencies: () => ['USD'],
  getLocales: () => [{languageTag: 'en-US'}],
  getTimeZone: () => 'UTC',
}));

test.each([
  ['US', 0],
  ['MX', 0],
  ['GB', 1],
  ['ES', 1],
  ['MV', 5],
  ['EG', 6],
])('whatever the language, the week in %s starts on day %i', (country, day) => {
  getCountry.mockReturnValue(country);

  expect(readLocale().firstDayOfWeek).toBe(day);
});
