import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { RefreshControl } from 'react-native';

import { useAppearance } from '@/contexts/appearance';
import { useTranslation } from '@/contexts/language';
import { findLastWatchedLecture, type LibrarySection, listLibraryItems } from '@/domain/library';
import type { Entitlement } from '@/domain/order';
import { useCurrentTime } from '@/hooks/library/useCurrentTime';
import { useEntitlementsQuery } from '@/hooks/library/useEntitlementsQuery';
import { useLibrarySearch } from '@/hooks/library/useLibrarySearch';

import { ContinueWatchingCard } from './ContinueWatchingCard';
import { LibraryToolbar } from './LibraryToolbar';
import { PurchaseRow } from './PurchaseRow';
import { Button } from '../ui/Button';
import { CardList } from '../ui/CardList';
import { MessageState } from '../ui/MessageState';
import { SectionTitle } from '../ui/SectionTitle';

interface PurchaseListProps {
  entitlements: Entitlement[];
  /** `null` while the search is closed. */
  query: string | null;
  /** Opens the search, or empties its query. */
  onStartSearch: () => void;
}

export function PurchaseList({ entitlements, query, onStartSearch }: PurchaseListProps) {
  const { colors } = useAppearance();
  const { translate } = useTranslation();
  const { status, error, refresh } = useEntitlementsQuery();
  const now = useCurrentTime();
  const matches = useLibrarySearch(entitlements, query);
  const lecture = query === null ? findLastWatchedLecture(entitlements) : undefined;
  const sortedMatches = lecture
    ? [lecture, ...matches.filter((item) => item !== lecture)]
    : matches;

  const listRef = useRef<FlashListRef<LibrarySection | Entitlement>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function getItemType(item: LibrarySection | Entitlement) {
    if (typeof item === 'string') return 'heading';
    return item === lecture ? 'continue' : item.productType;
  }

  function renderItem({ item }: { item: LibrarySection | Entitlement }) {
    if (typeof item === 'string') return <SectionTitle title={translate(`library.${item}`)} />;
    if (item === lecture) return <ContinueWatchingCard entitlement={item} />;
    return <PurchaseRow entitlement={item} now={now} />;
  }

  if (matches.length === 0) {
    return (
      <MessageState
        icon="search-outline"
        tone="neutral"
        title={translate('library.noMatchTitle')}
        message={translate('library.noMatchMessage')}
      >
        <Button
          variant="secondary"
          label={translate('library.clearSearch')}
          onPress={onStartSearch}
        />
      </MessageState>
    );
  }
  return (
    <CardList
      ref={listRef}
      data={listLibraryItems(sortedMatches, now)}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={getItemType}
      renderItem={renderItem}
      ListHeaderComponent={query === null ? <LibraryToolbar onOpenSearch={onStartSearch} /> : null}
      keyboardDismissMode="on-drag"
      // A changed query must not anchor the list to a row of the previous results.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <RefreshControl
          refreshing={status === 'refreshing' && error === null}
          onRefresh={refresh}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.card}
        />
      }
    />
  );
}
