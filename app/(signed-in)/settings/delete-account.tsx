import { useState } from 'react';

import { BlockerList } from '@/components/account-deletion/BlockerList';
import { DeletionConsequences } from '@/components/account-deletion/DeletionConsequences';
import { DeletionSheet } from '@/components/account-deletion/DeletionSheet';
import { Button } from '@/components/ui/Button';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { type DeletionPreview, isDeletionBlocked } from '@/domain/accountDeletion';
import { useDeletionPreview } from '@/hooks/account-deletion/useDeletionPreview';

function DeletionButton({ hasAppleSignIn }: Pick<DeletionPreview, 'hasAppleSignIn'>) {
  const { translate } = useTranslation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={translate('settings.deleteAccount')}
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeletionSheet hasAppleSignIn={hasAppleSignIn} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}

export default function AccountDeletionScreen() {
  const { translate } = useTranslation();
  const isOnline = useIsOnline();
  const query = useDeletionPreview();
  const recheckButton = (
    <Button
      variant="secondary"
      icon="refresh"
      label={translate('accountDeletion.checkAgain')}
      isBusy={query.isRefetching}
      isDisabled={!isOnline}
      onPress={query.retry}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title={translate('settings.deleteAccount')}
        subtitle={translate('accountDeletion.warning')}
        offlineMessage={translate('accountDeletion.offline')}
      />
      <QueryContent query={query}>
        {(preview) => (
          <ScrollContent
            footer={isDeletionBlocked(preview) ? recheckButton : <DeletionButton {...preview} />}
          >
            {isDeletionBlocked(preview) && <BlockerList {...preview} />}
            <DeletionConsequences preview={preview} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
