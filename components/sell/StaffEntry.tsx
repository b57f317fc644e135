import { useTranslation } from '@/contexts/language';
import { useIsStaff } from '@/hooks/account/useIsStaff';

import { StaffLink } from '../moderation/StaffLink';

/** Renders only for an account with the staff claim. */
export function StaffEntry() {
  const { translate } = useTranslation();
  if (!useIsStaff()) return null;

  return (
    <StaffLink
      href="/staff"
      icon="shield-checkmark-outline"
      tone="info"
      title={translate('staff.title')}
      detail={translate('staff.entryDetail')}
    />
  );
}
