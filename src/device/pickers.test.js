import {pick} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';
import {pickers} from './pickers';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  types: {pdf: 'com.adobe.pdf'},
  pick: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

test.each([
  ['iOS', {type: 'image/jpg', fileName: '5F1C-77AB.jpg'}],
  ['Android', {type: 'image/jpeg', fileName: '1000012.heic'}],
])(
  'a HEIC photo that %s converted is typed and named as JPEG',
  async (_, asset) => {
    launchImageLibrary.mockResolvedValue({assets: [asset]});

    const [photo] = await pickers.pickImages({limit: 1});

    expect(photo.type).toBe('image/jpeg');
    expect(photo.name).toMatch(/^IMG_\d{8}_\d{6}\.jpg$/);
  },
);

test('photos picked together get different names', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{type: 'image/png'}, {type: 'image/png'}],
  });

  const [first, second] = await pickers.pickImages({limit: 2});

  expect(first.name).not.toBe(second.name);
});

test('closing the gallery picks nothing', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});

  expect(await pickers.pickImages({limit: 1})).toEqual([]);
});

test('denied photo access rejects with access_denied', async () => {
  launchImageLibrary.mockResolvedValue({errorCode: 'permission'});

  await expect(pickers.pickImages({limit: 1})).rejects.toMatchObject({
    code: 'access_denied',
  });
});

test('closing the file picker picks nothing', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await pickers.pickFiles({limit: 1})).toEqual([]);
});

test('files past the limit are handed on, for the app to name', async () => {
  pick.mockResolvedValue([{name: 'a.pdf'}, {name: 'b.pdf'}, {name: 'c.pdf'}]);

  const picked = await pickers.pickFiles({limit: 2});

  expect(picked.map(file => file.name)).toEqual(['a.pdf', 'b.pdf', 'c.pdf']);
});
