import { Redirect } from 'expo-router';

import { ChangeHandleForm } from '@/components/handle/ChangeHandleForm';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTranslation } from '@/contexts/language';
import { usePage } from '@/hooks/page/usePage';

export default function ChangeHandleScreen() {
  const { translate } = useTranslation();

  return (
    <Screen>
      <ScreenHeader
        title={translate('handle.change')}
        offlineMessage={translate('handle.changeOffline')}
      />
      <QueryContent query={usePage()} missing={<Redirect href="/handle" />}>
        {(page) => <ChangeHandleForm currentHandle={page.handle} />}
      </QueryContent>
    </Screen>
  );
}
