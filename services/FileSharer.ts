export interface SharedFile {
  /** The name that the recipient sees, with its extension. */
  fileName: string;
  contentType: string;
  content: Uint8Array<ArrayBuffer>;
}

/** A file on the device, which may be too large for memory. */
export interface DownloadedFile extends Omit<SharedFile, 'content'> {
  uri: string;
}

export interface FileSharer {
  /** Opens the system share sheet, which does not report what the user chose. */
  shareFile: (file: SharedFile) => Promise<void>;
  /**
   * Saves to a directory that the user picks, and returns `false` if the user cancels.
   * `null` on a platform whose share sheet has its own save actions.
   */
  saveFile: ((file: SharedFile) => Promise<boolean>) | null;
  shareDownloadedFile: (file: DownloadedFile) => Promise<void>;
  /** Opens the system print dialog. Closing it is not a failure. */
  printPdf: (uri: string) => Promise<void>;
}
