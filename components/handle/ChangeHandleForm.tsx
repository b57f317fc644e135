import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { useHandleForm } from '@/hooks/page/useHandleForm';
import { toast } from '@/services/toast';

import { HandleForm } from './HandleForm';
import { Card, CardDivider } from '../ui/Card';
import { ConfirmationDialog } from '../ui/ConfirmationDialog';
import { IconRow } from '../ui/IconRow';
import { navigateBack } from '../ui/ScreenHeader';

export function ChangeHandleForm({ currentHandle }: { currentHandle: string }) {
  const { translate } = useTranslation();
  const form = useHandleForm(currentHandle);
  const [unconfirmedHandle, setUnconfirmedHandle] = useState<string | null>(null);

  function requestConfirmation(handle: string) {
    Keyboard.dismiss();
    setUnconfirmedHandle(handle);
  }

  function changeHandle(handle: string) {
    setUnconfirmedHandle(null);
    form.saveHandle(handle, () => {
      void notificationAsync(NotificationFeedbackType.Success);
      toast.success(translate('handle.changed', { handle }));
      navigateBack();
    });
  }

  return (
    <>
      <HandleForm
        form={form}
        title={translate('handle.changeTitle')}
        subtitle={translate('handle.changeSubtitle')}
        submitLabel={translate('handle.change')}
        onSubmit={requestConfirmation}
      >
        <Card className="mt-2 gap-3">
          <IconRow
            icon="arrow-redo-outline"
            tone="accent"
            title={translate('handle.redirectTitle')}
            detail={translate('handle.redirectDetail', { currentHandle })}
          />
          <CardDivider />
          <IconRow
            icon="unlink-outline"
            tone="warning"
            title={translate('handle.releaseTitle')}
            detail={translate('handle.releaseDetail')}
          />
        </Card>
      </HandleForm>
      {unconfirmedHandle && (
        <ConfirmationDialog
          title={translate('handle.confirmTitle', { handle: unconfirmedHandle })}
          message={translate('handle.confirmMessage', { currentHandle })}
          confirmLabel={translate('handle.confirm')}
          onConfirm={() => changeHandle(unconfirmedHandle)}
          onCancel={() => setUnconfirmedHandle(null)}
        />
      )}
    </>
  );
}
