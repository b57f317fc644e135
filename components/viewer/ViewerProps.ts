import type { StoredFile } from '@/domain/files';
import type { ReadingPositionProps } from '@/hooks/webviews/useReadingPosition';

export interface FileScreenProps extends ReadingPositionProps {
  file: StoredFile;
  subtitle: string | undefined;
}

/** A viewer fills a `Screen`, and renders its own header. */
export interface ViewerProps extends FileScreenProps {
  /** The copy of `file` on this device. */
  uri: string;
  /** Remounts the viewer. */
  onRetry: () => void;
}
