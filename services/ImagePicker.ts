import type { ImageSize } from './media/cropGeometry';
import type { ImageTransform } from './media/getImageTransform';

export interface PickedImage {
  uri: string;
  bytes: number;
}

export type JpegImage = PickedImage & ImageSize;

export interface ImagePicker {
  /** Returns the photo in its original format, or `null` if the user cancels. */
  pickImage(): Promise<PickedImage | null>;
  /** Writes an upright JPEG without metadata. `getTransform` receives the upright source's size. */
  convertToJpeg(
    sourceUri: string,
    getTransform: (sourceSize: ImageSize) => ImageTransform,
  ): Promise<JpegImage>;
}
