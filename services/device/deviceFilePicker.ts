import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { ActionError } from '@/domain/errors';
import { setFileExtension } from '@/domain/fileNames';
import { contentTypeSchema, getContentTypeByName, uploadPolicies } from '@/domain/files';
import { limits } from '@/domain/limits';

import type { FilePicker, LocalFile } from '../FilePicker';
import { askVideoSource } from './askVideoSource';
import { convertStorageError } from './convertStorageError';
import { readVideoDuration } from './readVideoDuration';

/** Where the three Expo modules write their output, on both platforms. */
const CACHE_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

/** A document provider such as Google Drive can report a name without an extension. */
function getDocumentName({ name, mimeType }: DocumentPickerAsset): string {
  const contentType = getContentTypeByName(name) ?? contentTypeSchema.safeParse(mimeType).data;
  return contentType ? setFileExtension(name, contentType) : name;
}

async function pickDocuments(purpose: 'file' | 'video'): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({
    type: uploadPolicies[purpose].contentTypes,
    multiple: true,
    // Android would copy on the main thread, and iOS would copy a second time.
    copyToCacheDirectory: false,
  });
  const files: LocalFile[] = [];
  // One at a time, because a device has few video decoders.
  for (const asset of assets ?? []) {
    const { uri } = asset;
    const bytes = asset.size ?? new File(uri).size;
    const durationSec = purpose === 'video' ? await readVideoDuration(uri) : undefined;
    files.push({ purpose, uri, fileName: getDocumentName(asset), bytes, durationSec });
  }
  return files;
}

async function pickLibraryVideos(): Promise<LocalFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'videos',
    allowsMultipleSelection: true,
    orderedSelection: true,
    shouldDownloadFromNetwork: true,
    // The other modes can transcode the video.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  }).catch((cause: unknown) => {
    const error = new ActionError('file-unreadable', 'Cannot copy the video.', { cause });
    throw convertStorageError(error, limits.maxVideoBytes);
  });
  return (assets ?? []).map(({ uri, fileName, duration: durationMs }) => {
    const { name, size } = new File(uri);
    const durationSec = durationMs ? Math.round(durationMs / 1_000) : null;
    return { purpose: 'video', uri, fileName: fileName ?? name, bytes: size, durationSec };
  });
}

export const deviceFilePicker: FilePicker = {
  async pickFiles(purpose) {
    // Android's document picker lists the gallery's videos too.
    const source =
      purpose === 'video' && Platform.OS === 'ios' ? await askVideoSource() : 'chooseFiles';
    if (source === undefined) return [];
    return source === 'photoLibrary' ? pickLibraryVideos() : pickDocuments(purpose);
  },

  removePickedFiles() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
