import { useState } from 'react';

import { UnsentChangeCard } from '@/components/settings/unsent/UnsentChangeCard';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';
import { MessageState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { navigateBack, ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTranslation } from '@/contexts/language';
import { useChangeDiscard, useUnsentChanges } from '@/hooks/account/useUnsentChanges';

export default function UnsentChangesScreen() {
  const { translate } = useTranslation();
  const changes = useUnsentChanges();
  const discardChange = useChangeDiscard();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  // The dialog closes by itself if its change is sent meanwhile.
  const selectedChange = changes.find(({ id }) => id === selectedId);
  const count = changes.length;

  return (
    <Screen>
      <ScreenHeader
        title={translate('settings.unsentTitle')}
        subtitle={count > 0 ? translate('settings.unsentCount', { count }) : undefined}
      />
      {count === 0 ? (
        <MessageState
          icon="cloud-done-outline"
          title={translate('settings.allSent')}
          message={translate('settings.allSentMessage')}
        >
          <Button variant="secondary" label={translate('common.done')} onPress={navigateBack} />
        </MessageState>
      ) : (
        <CardList
          data={changes}
          keyExtractor={({ id }) => id}
          renderItem={({ item: change }) => (
            <UnsentChangeCard change={change} onDiscard={() => setSelectedId(change.id)} />
          )}
        />
      )}
      {selectedChange && (
        <ConfirmationDialog
          title={translate('settings.discardTitle')}
          message={translate('settings.discardMessage')}
          confirmLabel={translate('settings.discardConfirm')}
          onConfirm={() => discardChange(selectedChange)}
          onCancel={() => setSelectedId(null)}
        />
      )}
    </Screen>
  );
}
