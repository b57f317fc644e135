import { FlashList } from '@shopify/flash-list';
import { useWindowDimensions, View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { ContentsEntry } from '@/domain/epubViewerMessages';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ModalSheet } from '../ui/ModalSheet';
import { ScalePressable } from '../ui/ScalePressable';

const ROW_HEIGHT = 48;
const INDENT = 16;
const MAX_INDENT_DEPTH = 3;
const MAX_LIST_FRACTION = 0.6;

interface ContentsSheetProps {
  entries: ContentsEntry[];
  currentIndex: number;
  onSelect: (entryIndex: number) => void;
  onClose: () => void;
}

export function ContentsSheet({ entries, currentIndex, onSelect, onClose }: ContentsSheetProps) {
  const { translate } = useTranslation();
  const maxHeight = useWindowDimensions().height * MAX_LIST_FRACTION;
  const contentHeight = (entries.length + 1) * ROW_HEIGHT;

  function renderEntry({ item: { title, depth }, index }: { item: ContentsEntry; index: number }) {
    const isCurrent = index === currentIndex;
    return (
      <ScalePressable
        aria-selected={isCurrent}
        onPress={() => {
          onSelect(index);
          onClose();
        }}
        className={`flex-row items-center gap-2 rounded-tile px-3 py-2 ${isCurrent ? 'bg-accent-tint' : ''}`}
        style={{ minHeight: ROW_HEIGHT }}
      >
        <AppText
          variant={depth === 0 ? 'row' : 'body'}
          color={isCurrent ? 'accent' : 'primary'}
          className="flex-1"
          style={{ marginLeft: Math.min(depth, MAX_INDENT_DEPTH) * INDENT }}
        >
          {title}
        </AppText>
        {isCurrent && <Icon name="bookmark" size={16} color="accent" />}
      </ScalePressable>
    );
  }

  return (
    <ModalSheet title={translate('reader.contents')} onClose={onClose}>
      <View className="-mx-3" style={{ height: Math.min(contentHeight, maxHeight) }}>
        <FlashList
          data={entries}
          renderItem={renderEntry}
          initialScrollIndex={contentHeight > maxHeight ? Math.max(currentIndex - 2, 0) : undefined}
          nestedScrollEnabled
        />
      </View>
    </ModalSheet>
  );
}
