import { createDeviceVideoPlayer } from '@/services/device/createDeviceVideoPlayer';
import { deviceAppleSignIn } from '@/services/device/deviceAppleSignIn';
import { deviceCalendar } from '@/services/device/deviceCalendar';
import { deviceConnectivity } from '@/services/device/deviceConnectivity';
import { deviceDateTimePicker } from '@/services/device/deviceDateTimePicker';
import { deviceFilePicker } from '@/services/device/deviceFilePicker';
import { deviceFileSharer } from '@/services/device/deviceFileSharer';
import { deviceFileStorage } from '@/services/device/deviceFileStorage';
import { deviceImagePicker } from '@/services/device/deviceImagePicker';
import { DeviceWebViewHost } from '@/services/device/DeviceWebViewHost';

import type { PlatformServices } from './createDevServices';

export const phoneServices: PlatformServices = {
  appleSignIn: deviceAppleSignIn,
  calendar: deviceCalendar,
  connectivity: deviceConnectivity,
  filePicker: deviceFilePicker,
  fileSharer: deviceFileSharer,
  imagePicker: deviceImagePicker,
  dateTimePicker: deviceDateTimePicker,
  fileStorage: deviceFileStorage,
  createVideoPlayer: createDeviceVideoPlayer,
  WebViewHost: DeviceWebViewHost,
};
