import type { Connectivity } from '@/services/Connectivity';
import { createDeviceVideoPlayer } from '@/services/device/createDeviceVideoPlayer';

import type { PlatformServices } from '../createDevServices';
import { fakeAppleSignIn } from '../fakeAppleSignIn';
import { previewDateTimePicker } from './date-time-picker/previewDateTimePicker';
import { previewCalendar } from './previewCalendar';
import { previewFilePicker } from './previewFilePicker';
import { previewFileSharer } from './previewFileSharer';
import { previewFileStorage } from './previewFileStorage';
import { previewImagePicker } from './previewImagePicker';
import { PreviewWebViewHost } from './PreviewWebViewHost';

const previewConnectivity: Connectivity = {
  subscribe(listener) {
    const subscription = new AbortController();
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: subscription.signal });
    window.addEventListener('offline', reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};

export const previewServices: PlatformServices = {
  appleSignIn: fakeAppleSignIn,
  calendar: previewCalendar,
  connectivity: previewConnectivity,
  filePicker: previewFilePicker,
  fileSharer: previewFileSharer,
  imagePicker: previewImagePicker,
  dateTimePicker: previewDateTimePicker,
  fileStorage: previewFileStorage,
  createVideoPlayer: createDeviceVideoPlayer,
  WebViewHost: PreviewWebViewHost,
};
