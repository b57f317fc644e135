import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  VideoExportPreset,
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
import { getImageTransform, type ImageUsage } from '../media/getImageTransform';

const JPEG_QUALITY = 0.85;
/** Where the three Expo modules write their output, on both platforms. */
const CACHE_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

/** Decoding applies the EXIF orientation, and encoding writes none of the source's metadata. */
async function convertToJpeg(sourceUri: string, usage: ImageUsage): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    const uprightImage = await context.renderAsync();
    const { crop, outputSize } = getImageTransform(uprightImage, usage);
    uprightImage.release();
    const outputImage = await context.crop(crop).resize(outputSize).renderAsync();
    const { uri } = await outputImage.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return uri;
  } catch (cause) {
    throw new ActionError('image-type-unsupported', `Cannot decode ${sourceUri}.`, { cause });
  } finally {
    context.release();
  }
}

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
    // Any other value of these two transcodes the video.
    videoExportPreset: VideoExportPreset.Passthrough,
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

  async pickImage(usage) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsEditing: usage === 'avatar',
      aspect: [1, 1],
      quality: 1,
    });
    const source = assets?.[0];
    if (!source) return null;

    const sourceBytes = new File(source.uri).size;
    if (sourceBytes > limits.maxImageBytes) {
      const message = `The image has ${sourceBytes} bytes; the maximum is ${limits.maxImageBytes}.`;
      throw new ActionError('image-too-large', message);
    }
    const uri = await convertToJpeg(source.uri, usage);
    return { purpose: 'image', uri, fileName: `${usage}.jpg`, bytes: new File(uri).size };
  },

  removePickedFiles() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
