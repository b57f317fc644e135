import type { AppleSignIn } from './AppleSignIn';
import type { BillingService } from './BillingService';
import type { Calendar } from './Calendar';
import type { Connectivity } from './Connectivity';
import type { CrashReporter } from './CrashReporter';
import type { DateTimePicker } from './DateTimePicker';
import type { FilePicker } from './FilePicker';
import type { FileSharer } from './FileSharer';
import type { FileStorage } from './FileStorage';
import type { Backend } from './firebase/createBackend';
import type { ImagePicker } from './ImagePicker';
import type { MediaStore } from './MediaStore';
import type { PushService } from './PushService';
import type { CreateVideoPlayer } from './VideoPlayer';
import type { WebViewHost } from './WebViewHost';

/** Everything outside the React tree. Each entry point constructs its own and passes it to `AppRoot`. */
export interface AppServices {
  /** Base URL of the public pages, without a trailing slash. */
  storefrontUrl: string;
  backend: Backend;
  mediaStore: MediaStore;
  fileStorage: FileStorage;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  imagePicker: ImagePicker;
  dateTimePicker: DateTimePicker;
  calendar: Calendar;
  pushService: PushService;
  billingService: BillingService;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  /** `null` on a platform without Sign in with Apple. */
  appleSignIn: AppleSignIn | null;
  createVideoPlayer: CreateVideoPlayer;
  WebViewHost: WebViewHost;
}
