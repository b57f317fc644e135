import { Directory } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deviceFileSharer } from '@/services/device/deviceFileSharer';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: class {
    static pickDirectoryAsync = jest.fn();
    create = jest.fn();
  },
  File: class {
    uri: string;
    copy = jest.fn(() => Promise.resolve());
    constructor(_parent: unknown, name: string) {
      this.uri = `file:///cache/${name}`;
    }
  },
}));

const pickDirectory = Directory.pickDirectoryAsync as jest.Mock;
const file = { fileName: 'mira-qr.png', contentType: 'image/png', content: new Uint8Array([1]) };

function createNativeError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

test('a file is written to the picked directory under its name', async () => {
  const writes: unknown[] = [];
  pickDirectory.mockResolvedValue({
    createFile: (fileName: string, contentType: string) => ({
      write: (content: Uint8Array) => writes.push({ fileName, contentType, content }),
    }),
  });

  await deviceFileSharer.saveFile!(file);

  expect(writes).toEqual([file]);
});

test('closing the directory picker is not a failure', async () => {
  pickDirectory.mockRejectedValue(createNativeError('ERR_PICKER_CANCELLED'));

  expect(await deviceFileSharer.saveFile!(file)).toBe(false);
});

test('any other native error rejects', async () => {
  pickDirectory.mockRejectedValue(createNativeError('ERR_UNABLE_TO_CREATE'));

  await expect(deviceFileSharer.saveFile!(file)).rejects.toThrow('ERR_UNABLE_TO_CREATE');
});

test.each([
  ['its real name', '악보.pdf', '악보.pdf'],
  ['a name of at most 255 bytes', `${'악'.repeat(200)}.pdf`, `${'악'.repeat(81)}.pdf`],
])('a downloaded file is shared under %s', async (_name, fileName, expectedName) => {
  const contentType = 'application/pdf';

  await deviceFileSharer.shareDownloadedFile({ uri: 'file:///downloads/1', fileName, contentType });

  expect(shareAsync).toHaveBeenLastCalledWith(`file:///cache/${expectedName}`, {
    mimeType: contentType,
  });
});

test('closing the print dialog is not a failure', async () => {
  jest.mocked(printAsync).mockRejectedValue(createNativeError('ERR_PRINT_INCOMPLETE'));

  await expect(deviceFileSharer.printPdf('file:///downloads/1')).resolves.toBeUndefined();
});
