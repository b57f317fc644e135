import { useState } from 'react';

import { useTranslation } from '@/contexts/language';

import { PageJumpSheet } from './PageJumpSheet';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ScalePressable } from '../ui/ScalePressable';

export interface PageIndicatorProps {
  pageNumber: number;
  pageCount: number;
  onGoToPage: (pageNumber: number) => void;
}

/** The page number, which opens the sheet that jumps to a page. */
export function PageIndicator({ pageNumber, pageCount, onGoToPage }: PageIndicatorProps) {
  const { translate } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ScalePressable
        aria-label={translate('viewer.pagePosition', { pageNumber, pageCount })}
        accessibilityHint={translate('viewer.goToPage')}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-11 shrink flex-row items-center gap-1 pl-4 pr-3"
      >
        <AppText
          variant="label"
          maxFontSizeMultiplier={1.3}
          className="shrink"
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {pageNumber} / {pageCount}
        </AppText>
        <Icon name="chevron-expand" size={14} color="secondary" />
      </ScalePressable>
      {isSheetOpen && (
        <PageJumpSheet
          pageCount={pageCount}
          onGoToPage={onGoToPage}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
