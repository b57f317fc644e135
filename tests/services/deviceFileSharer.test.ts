import { Directory } from 'expo-file-system';

import { deviceFileSharer } from '@/services/device/deviceFileSharer';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-sharing', () => ({}));
jest.mock('expo-file-system', () => ({ Directory: { pickDirectoryAsync: jest.fn() } }));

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
