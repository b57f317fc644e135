import type { Block, LinkBlock, ProductBlock } from '@/domain/block';
import type { Insights } from '@/domain/insights';
import type { SocialPlatform } from '@/domain/socialLinks';

export type TapTarget = { id: string; tapCount: number } & (
  | { type: 'block'; block: LinkBlock | ProductBlock }
  | { type: 'social'; platform: SocialPlatform }
  | { type: 'deleted' }
);

/** Most taps first. Blocks that are gone become one last target, so that the sum is the total. */
export function listTapTargets(
  insights: Pick<Insights, 'blocks' | 'socialLinks'>,
  pageBlocks: Block[],
): TapTarget[] {
  const targets = insights.socialLinks.map((link): TapTarget => ({
    ...link,
    id: link.platform,
    type: 'social',
  }));
  let deletedTapCount = 0;

  for (const { blockId, tapCount } of insights.blocks) {
    const block = pageBlocks.find(({ id }) => id === blockId);
    if (block?.kind === 'link' || block?.kind === 'product') {
      targets.push({ id: blockId, type: 'block', block, tapCount });
    } else {
      deletedTapCount += tapCount;
    }
  }

  targets.sort((first, second) => second.tapCount - first.tapCount);
  if (deletedTapCount === 0) return targets;
  return [...targets, { id: 'deleted', type: 'deleted', tapCount: deletedTapCount }];
}
