import { useTranslation } from '@/contexts/language';

import { ShareFileButton } from './FileActions';
import { ViewerHeader } from './ViewerHeader';
import type { ViewerProps } from './ViewerProps';
import { Button } from '../ui/Button';
import { MessageState } from '../ui/MessageState';

const STATES = {
  damaged: { icon: 'alert-circle-outline', tone: 'danger', key: 'viewer.damaged' },
  protected: { icon: 'lock-closed-outline', tone: 'warning', key: 'reader.protected' },
  'too-large': { icon: 'book-outline', tone: 'warning', key: 'reader.tooLarge' },
} as const;

/** Replaces a viewer that cannot show its file. The file can still be shared to another app. */
export function UnreadableFile(props: ViewerProps & { cause: keyof typeof STATES }) {
  const { file, uri, cause, onRetry } = props;
  const { translate } = useTranslation();
  const { icon, tone, key } = STATES[cause];

  return (
    <>
      <ViewerHeader {...props} actions={<ShareFileButton file={file} uri={uri} />} />
      <MessageState
        icon={icon}
        tone={tone}
        title={translate(`${key}Title`)}
        message={translate(`${key}Message`)}
      >
        {cause === 'damaged' && (
          <Button icon="refresh" label={translate('common.retry')} onPress={onRetry} />
        )}
      </MessageState>
    </>
  );
}
