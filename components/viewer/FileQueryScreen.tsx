import type { LiveQuery } from '@/hooks/queries/useLiveQuery';

import { FileScreen } from './FileScreen';
import { PdfSkeleton } from './PdfSkeleton';
import type { FileScreenProps } from './ViewerProps';
import { NotFoundState } from '../ui/NotFoundState';
import { QueryContent } from '../ui/QueryContent';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

interface FileQueryScreenProps extends Partial<FileScreenProps> {
  /** Loads the document that names `file`. */
  query: LiveQuery<unknown>;
  /** The header's title without a `file`. */
  fallbackTitle: string;
}

/** `FileScreen` for a route, which also shows that its file is loading, unreadable or absent. */
export function FileQueryScreen(props: FileQueryScreenProps) {
  const { query, fallbackTitle, file, subtitle, ...screenProps } = props;
  if (file) return <FileScreen file={file} subtitle={subtitle} {...screenProps} />;

  return (
    <Screen>
      <ScreenHeader title={fallbackTitle} subtitle={subtitle} />
      <QueryContent query={query} skeleton={<PdfSkeleton />}>
        {() => <NotFoundState />}
      </QueryContent>
    </Screen>
  );
}
