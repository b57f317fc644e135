import { useSession } from '@/contexts/session';

const SAVE_DELAY_MS = 2_000;

/** Returns the function that queues the buyer's position in an asset: a second, or a page. */
export function useProgressSave(entitlementId: string) {
  const { writeQueue } = useSession();
  return (assetId: string, position: number) =>
    writeQueue.enqueue(
      { type: 'saveProgress', entitlementId, changes: { [assetId]: position } },
      SAVE_DELAY_MS,
    );
}
