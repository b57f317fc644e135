import type { Block } from './block';

type PositionedBlock = Pick<Block, 'id' | 'position'>;

/** Leaves room for 20 moves into one gap, each of which changes only the moved block. */
const POSITION_STEP = 2 ** 20;

/** Firestore also breaks ties by document id. */
export function compareBlocks(first: PositionedBlock, second: PositionedBlock): number {
  return first.position - second.position || (first.id < second.id ? -1 : 1);
}

export function getNextBlockPosition(blocks: readonly PositionedBlock[]): number {
  return Math.max(0, ...blocks.map((block) => block.position)) + POSITION_STEP;
}

/** Returns the new positions that move the block at `fromIndex` of `blocks` to `toIndex`. */
export function getMovePositions(
  blocks: readonly PositionedBlock[],
  fromIndex: number,
  toIndex: number,
): PositionedBlock[] {
  const movedBlock = blocks[fromIndex];
  if (!movedBlock || !blocks[toIndex] || fromIndex === toIndex) return [];

  const orderedBlocks = blocks.filter((block) => block !== movedBlock);
  orderedBlocks.splice(toIndex, 0, movedBlock);
  const position = findPositionBetween(orderedBlocks[toIndex - 1], orderedBlocks[toIndex + 1]);
  if (position !== null) return [{ id: movedBlock.id, position }];
  return orderedBlocks.map(({ id }, index) => ({ id, position: (index + 1) * POSITION_STEP }));
}

function findPositionBetween(previous?: PositionedBlock, next?: PositionedBlock): number | null {
  if (!previous) return (next?.position ?? 0) - POSITION_STEP;
  if (!next) return previous.position + POSITION_STEP;
  const position = Math.floor((previous.position + next.position) / 2);
  return position > previous.position ? position : null;
}
