import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { BookLocation, ContentsEntry } from '@/domain/epubViewerMessages';

import { ToolbarButton } from './ToolbarButton';
import { ViewerToolbar } from './ViewerToolbar';
import { AppText } from '../ui/AppText';

interface ChapterToolbarProps {
  /** `null` while the book opens. The bar is still shown, so the document's height is constant. */
  location: BookLocation | null;
  entries: ContentsEntry[];
  onGoToChapter: (chapterIndex: number) => void;
  onOpenContents: () => void;
  onOpenTextSize: () => void;
}

export function ChapterToolbar(props: ChapterToolbarProps) {
  const { location, entries, onGoToChapter, onOpenContents, onOpenTextSize } = props;
  const { translate } = useTranslation();
  const textSizeButton = (
    <ToolbarButton icon="text" label={translate('reader.textSize')} onPress={onOpenTextSize} />
  );
  if (!location) return <ViewerToolbar>{textSizeButton}</ViewerToolbar>;
  const { position, chapterIndex, chapterCount, entryIndex } = location;
  const title = entries[entryIndex]?.title;

  return (
    <ViewerToolbar>
      {textSizeButton}
      <ToolbarButton
        icon="list"
        label={translate('reader.contents')}
        isDisabled={entries.length === 0}
        onPress={onOpenContents}
      />
      <View accessible className="flex-1 px-1">
        {title !== undefined && (
          <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
        )}
        <AppText
          variant="caption"
          color="secondary"
          maxFontSizeMultiplier={1.5}
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {translate('reader.percentRead', { percent: Math.floor(position * 100) })}
        </AppText>
      </View>
      <ToolbarButton
        icon="chevron-back"
        label={translate('reader.previousChapter')}
        isDisabled={chapterIndex === 0}
        onPress={() => onGoToChapter(chapterIndex - 1)}
      />
      <ToolbarButton
        icon="chevron-forward"
        label={translate('reader.nextChapter')}
        isDisabled={chapterIndex === chapterCount - 1}
        onPress={() => onGoToChapter(chapterIndex + 1)}
      />
    </ViewerToolbar>
  );
}
