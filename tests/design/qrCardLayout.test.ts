import { getFittedFontSize, getQrCodePath, truncateText } from '@/components/page/qrCardLayout';

test('the code has a quiet zone of four modules on each side', () => {
  const { size, path } = getQrCodePath('https://madang.example/mira');

  const coordinates = [...path.matchAll(/M(\d+) (\d+)/g)].flatMap(([, x, y]) => [x, y].map(Number));
  expect([Math.min(...coordinates), size - 1 - Math.max(...coordinates)]).toEqual([4, 4]);
});

test.each([
  ['Mira', 18],
  ['가'.repeat(20), 10],
])('%s fits in 200 points at size %d', (text, expectedFontSize) => {
  expect(getFittedFontSize(text, 200, 18)).toBe(expectedFontSize);
});

test.each([
  ['미라의 방', '미라의 방'],
  ['미라의 피아노 연습실', '미라의…'],
  ['🎹🎹🎹🎹🎹', '🎹🎹🎹…'],
])('the title %s is drawn in 50 points as %s', (title, expectedLine) => {
  expect(truncateText(title, 50, 10)).toBe(expectedLine);
});
