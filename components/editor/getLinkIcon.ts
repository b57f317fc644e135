import { getLinkIconName, type LinkIconName, linkUrlSchema } from '@/domain/link';

import type { IconName } from '../ui/Icon';

const LINK_ICONS: Record<LinkIconName, IconName> = {
  link: 'link-outline',
  mail: 'mail-outline',
  phone: 'phone-portrait-outline',
};

/** `typedUrl` can be incomplete or invalid. */
export function getLinkIcon(typedUrl: string): IconName {
  return LINK_ICONS[getLinkIconName(linkUrlSchema.safeParse(typedUrl).data ?? typedUrl)];
}
