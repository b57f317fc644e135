import { deviceAppleSignIn } from '@/services/device/deviceAppleSignIn';
import { deviceConnectivity } from '@/services/device/deviceConnectivity';
import { deviceFilePicker } from '@/services/device/deviceFilePicker';
import { deviceFileStorage } from '@/services/device/deviceFileStorage';
import { DeviceWebViewHost } from '@/services/device/DeviceWebViewHost';

import type { PlatformServices } from './createDevServices';

export const phoneServices: PlatformServices = {
  appleSignIn: deviceAppleSignIn,
  connectivity: deviceConnectivity,
  filePicker: deviceFilePicker,
  fileStorage: deviceFileStorage,
  WebViewHost: DeviceWebViewHost,
};
