import type { LinkBlock } from '@/domain/block';
import { getLinkLabel, linkUrlSchema } from '@/domain/link';

/** Empty for a block that has neither a label nor a valid address. */
export function getLinkBlockLabel(block: LinkBlock): string {
  const url = linkUrlSchema.safeParse(block.url).data;
  return url ? getLinkLabel(block.label, url) : block.label.trim();
}
