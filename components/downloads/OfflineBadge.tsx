import { useTranslation } from '@/contexts/language';

import { StatusBadge } from '../ui/StatusBadge';

export function OfflineBadge() {
  const { translate } = useTranslation();
  return (
    <StatusBadge tone="accent" icon="checkmark-circle" label={translate('library.downloaded')} />
  );
}
