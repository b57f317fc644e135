import { calculateScale, findBarIndex } from '@/components/insights/chartGeometry';
import { blockSchema } from '@/domain/block';
import { listTapTargets } from '@/hooks/insights/listTapTargets';
import { formatPercent } from '@/i18n/formatInsights';

describe('calculateScale', () => {
  test.each([
    ['the highest day fills the chart', [0, 50], { baseline: 0, unitHeight: 2 }],
    ['a negative day raises the baseline', [-100, 300], { baseline: 25, unitHeight: 0.25 }],
    ['only negative days hang from the top', [-50, 0], { baseline: 100, unitHeight: 2 }],
    ['days of zero have a finite scale', [0, 0], { baseline: 0, unitHeight: 100 }],
  ])('%s', (_name, values, expected) => {
    expect(calculateScale(values, 100)).toEqual(expected);
  });
});

test.each([
  [-40, 0],
  [155, 15],
  [300, 29],
  [900, 29],
])('a finger at x = %i of 300 selects bar %i of 30', (x, expected) => {
  expect(findBarIndex(x, 300, 30)).toBe(expected);
});

test.each([
  [0, '0%'],
  [0.0002, '<0.1%'],
  [0.034, '3.4%'],
  [0.184, '18%'],
  [25, '2,500%'],
])('the fraction %f is written as %s', (fraction, expected) => {
  expect(formatPercent(fraction)).toBe(expected);
});

describe('listTapTargets', () => {
  const shop = blockSchema.parse({
    id: 'shop',
    pageId: 'page',
    position: 0,
    visible: true,
    kind: 'link',
    label: 'Shop',
    url: 'example.com',
  });

  test('blocks and social icons are ranked together', () => {
    const insights = {
      blocks: [{ blockId: 'shop', tapCount: 5 }],
      socialLinks: [{ platform: 'youtube' as const, tapCount: 2 }],
    };

    expect(listTapTargets(insights, [shop]).map(({ id }) => id)).toEqual(['shop', 'youtube']);
  });

  test('deleted blocks are summed in the last row', () => {
    const blocks = [
      { blockId: 'first-deleted', tapCount: 9 },
      { blockId: 'second-deleted', tapCount: 7 },
      { blockId: 'shop', tapCount: 5 },
    ];

    expect(listTapTargets({ blocks, socialLinks: [] }, [shop])).toMatchObject([
      { type: 'block', tapCount: 5 },
      { type: 'deleted', tapCount: 16 },
    ]);
  });
});
