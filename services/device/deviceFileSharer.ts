import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { normalizeFileName } from '@/domain/fileNames';

import type { DownloadedFile, FileSharer, SharedFile } from '../FileSharer';
import { convertStorageError } from './convertStorageError';
import { hasErrorCode } from './hasErrorCode';

/** A name has at most 255 bytes, and a UTF-16 code unit takes up to 3. */
const MAX_NAME_LENGTH = 85;

/** The copy stays until the next share, because on Android the recipient can read it later. */
function prepareSharedCopy(fileName: string): File {
  const directory = new Directory(Paths.cache, 'FileSharer');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, normalizeFileName(fileName, MAX_NAME_LENGTH));
}

async function shareFile({ fileName, contentType, content }: SharedFile): Promise<void> {
  const file = prepareSharedCopy(fileName);
  file.write(content);
  await shareAsync(file.uri, { mimeType: contentType });
}

/** The share sheet takes the name from the URI, so the file is copied under its real name. */
async function shareDownloadedFile({ fileName, contentType, uri }: DownloadedFile): Promise<void> {
  const file = prepareSharedCopy(fileName);
  await new File(uri).copy(file).catch((error: unknown) => {
    throw convertStorageError(error);
  });
  await shareAsync(file.uri, { mimeType: contentType });
}

async function printPdf(uri: string): Promise<void> {
  try {
    await printAsync({ uri });
  } catch (error) {
    // iOS rejects with this code when the user closes the dialog.
    if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
  }
}

/** The directory picker needs no permission, and Android numbers a name that already exists. */
async function saveFile({ fileName, contentType, content }: SharedFile): Promise<boolean> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    directory.createFile(fileName, contentType).write(content);
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'ERR_PICKER_CANCELLED')) return false;
    throw error;
  }
}

export const deviceFileSharer: FileSharer = {
  shareFile,
  saveFile: Platform.OS === 'android' ? saveFile : null,
  shareDownloadedFile,
  printPdf,
};
