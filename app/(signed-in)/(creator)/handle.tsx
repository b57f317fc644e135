import { Redirect } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { HandleField } from '@/components/handle/HandleField';
import { PageAddress } from '@/components/page/PageAddress';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { getErrorCode } from '@/domain/errors';
import { normalizeHandle } from '@/domain/handle';
import { useHandleAvailability } from '@/hooks/page/useHandleAvailability';
import { usePage } from '@/hooks/page/usePage';
import { useAction } from '@/hooks/queries/useAction';

export default function HandleSetupScreen() {
  const { translate } = useTranslation();
  const isOnline = useIsOnline();
  const [input, setInput] = useState('');
  const { availability, refetchAvailability } = useHandleAvailability(input);
  const claim = useAction('claimHandle');
  const page = usePage().data;
  const isClaiming = claim.isPending || claim.isSuccess;
  const wasTaken = getErrorCode(claim.error) === 'handle-unavailable';

  function saveHandle() {
    if (availability.status !== 'available' || isClaiming) return;
    claim.mutate({ handle: availability.handle }, { onError: refetchAvailability });
  }

  if (page) return <Redirect href="/editor" />;
  return (
    <Screen>
      <ScreenHeader
        title={translate('handle.header')}
        offlineMessage={translate('common.needsConnection')}
      />
      <ScrollContent
        footer={
          <>
            <FailureNotice error={wasTaken ? null : claim.error} onRetry={saveHandle} />
            <Button
              label={translate('common.save')}
              isDisabled={availability.status !== 'available' || !isOnline}
              isBusy={isClaiming}
              onPress={saveHandle}
            />
          </>
        }
      >
        <View className="my-2 gap-1">
          <AppText role="heading" variant="title">
            {translate('handle.title')}
          </AppText>
          <AppText color="secondary">{translate('handle.subtitle')}</AppText>
        </View>
        <HandleField
          value={input}
          availability={availability}
          onChangeText={setInput}
          onRetry={refetchAvailability}
          onSubmit={saveHandle}
        />
        <View className="mt-2 gap-2">
          <AppText variant="label" color="secondary">
            {translate('handle.address')}
          </AppText>
          <PageAddress handle={normalizeHandle(input) || translate('handle.placeholder')} />
        </View>
      </ScrollContent>
    </Screen>
  );
}
