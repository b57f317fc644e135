import { useTranslation } from '@/contexts/language';
import { useCountdown } from '@/hooks/lecture/useCountdown';

import { VideoOverlay } from './VideoOverlay';
import { Button } from '../ui/Button';

const COUNTDOWN_SEC = 5;

interface UpNextCountdownProps {
  title: string;
  onPlay: () => void;
  onStay: () => void;
}

export function UpNextCountdown({ title, onPlay, onStay }: UpNextCountdownProps) {
  const { translate } = useTranslation();
  const seconds = useCountdown(COUNTDOWN_SEC, onPlay);

  return (
    <VideoOverlay caption={translate('lecture.upNextIn', { seconds })} title={title}>
      <Button
        isCompact
        variant="on-headline-secondary"
        label={translate('lecture.stayHere')}
        onPress={onStay}
      />
      <Button
        isCompact
        variant="on-headline"
        icon="play"
        label={translate('lecture.playNow')}
        onPress={onPlay}
      />
    </VideoOverlay>
  );
}
