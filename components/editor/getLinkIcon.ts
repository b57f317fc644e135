import { linkUrlSchema } from '@/domain/link';
import { getLinkIconName, type LinkIconName } from '@/domain/linkIcons';

/** `typedUrl` can be incomplete or invalid. */
export function getLinkIcon(typedUrl: string): LinkIconName {
  const url = linkUrlSchema.safeParse(typedUrl).data;
  return url === undefined ? 'link-outline' : getLinkIconName(url);
}
