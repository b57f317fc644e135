import type { StoredFile } from '@/domain/files';
import type { Entitlement } from '@/domain/order';
import type { ReadingPositionProps } from '@/hooks/webviews/useReadingPosition';

export interface FileScreenProps extends ReadingPositionProps {
  file: StoredFile;
  subtitle: string | undefined;
  /** The purchase that has `file`. Absent for a seller or staff. */
  entitlement?: Entitlement;
}

/** A viewer fills a `Screen`, and renders its own header. */
export interface ViewerProps extends FileScreenProps {
  /** The copy of `file` on this device. */
  uri: string;
  /** Remounts the viewer. */
  onRetry: () => void;
}
