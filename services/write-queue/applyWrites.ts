// Each function returns server data as it will be after one write. Other writes change nothing.
import type { User } from '@/domain/account';
import type { Block } from '@/domain/block';
import { compareBlocks } from '@/domain/blockOrder';
import type { Entitlement } from '@/domain/order';
import { applyProfileChanges, type Page } from '@/domain/page';
import { omitStalePositions } from '@/domain/progress';

import type { QueuedWrite } from './queuedWrites';

export function applyUserWrite(user: User | null, write: QueuedWrite): User | null {
  return user && write.type === 'updateUser' ? { ...user, ...write.changes } : user;
}

export function applyPageWrite(page: Page | null, write: QueuedWrite): Page | null {
  return page && write.type === 'updatePage' ? applyProfileChanges(page, write.changes) : page;
}

export function applyBlockWrite(blocks: Block[], write: QueuedWrite): Block[] {
  if (write.type === 'deleteBlock') return blocks.filter(({ id }) => id !== write.blockId);
  if (write.type === 'saveBlock') {
    return [...blocks.filter(({ id }) => id !== write.block.id), write.block].sort(compareBlocks);
  }
  if (write.type !== 'updateBlock') return blocks;
  return blocks
    .map((block) => (block.id === write.blockId ? { ...block, ...write.changes } : block))
    .sort(compareBlocks);
}

export function applyProgressWrite(entitlements: Entitlement[], write: QueuedWrite): Entitlement[] {
  if (write.type !== 'saveProgress') return entitlements;
  return entitlements.map((entitlement) => {
    if (entitlement.id !== write.entitlementId) return entitlement;
    const changes = omitStalePositions(write.changes, entitlement.progress);
    return { ...entitlement, progress: { ...entitlement.progress, ...changes } };
  });
}
