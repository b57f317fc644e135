import fc from 'fast-check';

import { compareBlocks, getMovePositions, getNextBlockPosition } from '@/domain/blockOrder';

type PositionedBlock = { id: string; position: number };

function createBlocks(positions: number[]): PositionedBlock[] {
  return positions
    .map((position, index) => ({ id: `block-${index}`, position }))
    .sort(compareBlocks);
}

function moveBlock(blocks: PositionedBlock[], fromIndex: number, toIndex: number) {
  const movedBlocks = getMovePositions(blocks, fromIndex, toIndex);
  return blocks
    .map((block) => movedBlocks.find(({ id }) => id === block.id) ?? block)
    .sort(compareBlocks);
}

test('a move into a gap changes only the moved block', () => {
  expect(getMovePositions(createBlocks([100, 200, 300]), 2, 1)).toEqual([
    { id: 'block-2', position: 150 },
  ]);
});

test('a move between consecutive positions renumbers the page', () => {
  expect(getMovePositions(createBlocks([0, 1, 2]), 2, 1)).toEqual([
    { id: 'block-0', position: 1_048_576 },
    { id: 'block-2', position: 2_097_152 },
    { id: 'block-1', position: 3_145_728 },
  ]);
});

test.each([
  [0, 0],
  [0, -1],
  [1, 2],
])('a move of one of two blocks from index %i to %i changes nothing', (fromIndex, toIndex) => {
  expect(getMovePositions(createBlocks([100, 200]), fromIndex, toIndex)).toEqual([]);
});

test('a new block comes after every other', () => {
  expect(getNextBlockPosition(createBlocks([5, 9, 7]))).toBeGreaterThan(9);
});

test('a moved block ends at its new index, whatever the positions and their ties', () => {
  const positionLists = fc.array(fc.integer({ min: -4, max: 4 }), { minLength: 1, maxLength: 8 });

  fc.assert(
    fc.property(positionLists, fc.nat(), fc.nat(), (positions, from, to) => {
      const blocks = createBlocks(positions);
      const [fromIndex, toIndex] = [from % blocks.length, to % blocks.length];
      const expectedIds = blocks.map(({ id }) => id);
      expectedIds.splice(toIndex, 0, ...expectedIds.splice(fromIndex, 1));

      expect(moveBlock(blocks, fromIndex, toIndex).map(({ id }) => id)).toEqual(expectedIds);
    }),
    { seed: 20270111, numRuns: 500 },
  );
});
