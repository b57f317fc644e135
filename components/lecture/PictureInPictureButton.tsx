import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { toast } from '@/services/toast';
import type { VideoPlayer } from '@/services/VideoPlayer';

import { ScalePressable } from '../ui/ScalePressable';

/** Draws its own icon, which Ionicons lacks. */
export function PictureInPictureButton({ player }: { player: VideoPlayer }) {
  const { translate } = useTranslation();

  function startPictureInPicture() {
    player
      .startPictureInPicture()
      .catch(() => toast.error(translate('lecture.pictureInPictureFailed')));
  }

  return (
    <ScalePressable
      aria-label={translate('lecture.pictureInPicture')}
      hitSlop={2}
      onPress={startPictureInPicture}
      className="size-10 items-center justify-center rounded-tile bg-control"
    >
      <View className="h-4 w-5 items-end justify-end rounded border-[1.5px] border-primary p-0.5">
        <View className="h-1.5 w-2 rounded-sm bg-primary" />
      </View>
    </ScalePressable>
  );
}
