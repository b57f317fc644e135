import { useTranslation } from '@/contexts/language';
import { formatSeoulDay } from '@/domain/dates';
import { isPostNew } from '@/domain/library';
import type { Entitlement } from '@/domain/order';
import { useMembershipStatus } from '@/hooks/library/useMembershipStatus';
import { usePosts } from '@/hooks/posts/usePosts';

import { PurchaseCard } from './PurchaseCard';
import { getStatusDate } from '../membership/getStatusDate';
import { StatusBadge } from '../ui/StatusBadge';

function NewPostBadge({ entitlement }: { entitlement: Entitlement }) {
  const { translate } = useTranslation();
  const posts = usePosts(entitlement.productId).data?.items ?? [];
  const count = posts.filter((post) => isPostNew(post, entitlement)).length;

  return (
    count > 0 && <StatusBadge tone="info" label={translate('library.newPostCount', { count })} />
  );
}

export function MembershipRow({ entitlement }: { entitlement: Entitlement }) {
  const { language, translate } = useTranslation();
  const { status, isLocked } = useMembershipStatus(entitlement);
  const date = formatSeoulDay(getStatusDate(entitlement, status), language);

  return (
    <PurchaseCard
      entitlement={entitlement}
      detail={translate(`library.${status}`, { date })}
      detailColor={status === 'retrying' ? 'danger' : 'secondary'}
      trailing={!isLocked && <NewPostBadge entitlement={entitlement} />}
    />
  );
}
