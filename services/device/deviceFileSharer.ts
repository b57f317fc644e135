import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileSharer, SharedFile } from '../FileSharer';
import { hasErrorCode } from './hasErrorCode';

/** The copy stays until the next share, because on Android the recipient can read it later. */
async function shareFile({ fileName, contentType, content }: SharedFile): Promise<void> {
  const directory = new Directory(Paths.cache, 'FileSharer');
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, fileName);
  file.write(content);
  await shareAsync(file.uri, { mimeType: contentType });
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
};
