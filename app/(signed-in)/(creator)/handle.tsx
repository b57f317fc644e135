import { Redirect } from 'expo-router';

import { HandleForm } from '@/components/handle/HandleForm';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTranslation } from '@/contexts/language';
import { useHandleForm } from '@/hooks/page/useHandleForm';
import { usePage } from '@/hooks/page/usePage';

export default function HandleSetupScreen() {
  const { translate } = useTranslation();
  const form = useHandleForm();
  const page = usePage().data;

  if (page) return <Redirect href="/editor" />;
  return (
    <Screen>
      <ScreenHeader
        title={translate('handle.header')}
        offlineMessage={translate('common.needsConnection')}
      />
      <HandleForm
        form={form}
        title={translate('handle.title')}
        subtitle={translate('handle.subtitle')}
        submitLabel={translate('common.save')}
        onSubmit={form.saveHandle}
      />
    </Screen>
  );
}
