import type { Network } from './network';

export interface StackOptions {
  /** Holds the emulators' snapshot and the fakes' files. */
  dataDirectory: string;
  network: Network;
  /** Whether to rebuild the functions and restart the fakes when their sources change. */
  isWatching: boolean;
  /** Whether the services' output goes to the terminal as well as to their log files. */
  isVerbose: boolean;
}
