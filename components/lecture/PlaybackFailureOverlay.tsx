import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import type { PlaybackFailure } from '@/services/playback/playbackState';

import { VideoOverlay } from './VideoOverlay';
import { Button } from '../ui/Button';

interface PlaybackFailureOverlayProps {
  failure: PlaybackFailure;
  onRetry: () => void;
}

export function PlaybackFailureOverlay({ failure, onRetry }: PlaybackFailureOverlayProps) {
  const { translate } = useTranslation();
  const isOnline = useIsOnline();

  if (failure === 'unreachable' && !isOnline) {
    return (
      <VideoOverlay
        icon="cloud-offline-outline"
        title={translate('lecture.offlineTitle')}
        message={translate('lecture.offlineMessage')}
      />
    );
  }

  const isUndecodable = failure === 'undecodable';
  return (
    <VideoOverlay
      icon={isUndecodable ? 'videocam-off-outline' : 'alert-circle-outline'}
      title={translate(isUndecodable ? 'lecture.undecodableTitle' : 'lecture.failedTitle')}
      message={translate(isUndecodable ? 'lecture.undecodableMessage' : `errors.${failure}`)}
    >
      <Button
        isCompact
        variant="on-headline"
        icon="refresh"
        label={translate('common.retry')}
        onPress={onRetry}
      />
    </VideoOverlay>
  );
}
