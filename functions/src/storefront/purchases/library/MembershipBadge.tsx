/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import type { MembershipStatus } from '@/domain/membership';

import { useStorefront } from '../../StorefrontEnv';

export function MembershipBadge({ status }: { status: MembershipStatus }) {
  const { text } = useStorefront();
  return <span class={`badge ${status}`}>{text.purchases.statuses[status]}</span>;
}
