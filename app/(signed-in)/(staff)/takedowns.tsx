import { useState } from 'react';

import { AddressTakedownSheet } from '@/components/moderation/AddressTakedownSheet';
import { RestoreSheet } from '@/components/moderation/RestoreSheet';
import { TakedownRow } from '@/components/moderation/TakedownRow';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { IconButton } from '@/components/ui/IconButton';
import { MessageState } from '@/components/ui/MessageState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTranslation } from '@/contexts/language';
import type { Takedown } from '@/domain/takedown';
import { useTakedownList } from '@/hooks/moderation/useTakedowns';

export default function TakedownListScreen() {
  const { translate } = useTranslation();
  const takedownsQuery = useTakedownList();
  const [isAdding, setIsAdding] = useState(false);
  const [restoredTakedown, setRestoredTakedown] = useState<Takedown | null>(null);
  const addProps = {
    label: translate('staff.takeDownByAddress'),
    onPress: () => setIsAdding(true),
  };

  return (
    <Screen>
      <ScreenHeader
        title={translate('staff.takedowns')}
        offlineMessage={translate('staff.offline')}
        actions={<IconButton icon="add" {...addProps} />}
      />
      <QueryContent query={takedownsQuery}>
        {({ items, hasMore }) =>
          items.length === 0 ? (
            <MessageState
              icon="shield-checkmark-outline"
              title={translate('staff.noTakedownsTitle')}
              message={translate('staff.noTakedownsMessage')}
            >
              <Button variant="secondary" {...addProps} />
            </MessageState>
          ) : (
            <CardList
              data={items}
              keyExtractor={(takedown) => takedown.id}
              isLoadingMore={hasMore && !takedownsQuery.error}
              onEndReached={takedownsQuery.loadMore}
              renderItem={({ item }) => (
                <TakedownRow takedown={item} onRestore={() => setRestoredTakedown(item)} />
              )}
            />
          )
        }
      </QueryContent>
      {isAdding && <AddressTakedownSheet onClose={() => setIsAdding(false)} />}
      {restoredTakedown && (
        <RestoreSheet subject={restoredTakedown} onClose={() => setRestoredTakedown(null)} />
      )}
    </Screen>
  );
}
