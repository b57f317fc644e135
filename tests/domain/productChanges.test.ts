import { listProductChanges } from '@/domain/productChanges';
import { createAsset } from '@/tests/support/createAsset';

const scales = createAsset('scales');
const chords = createAsset('chords');
const rhythm = createAsset('rhythm');
const renamedScales = createAsset('scales', { title: 'Major scales' });
const sampleScales = createAsset('scales', { isSample: true });
const approved = { title: 'Jazz piano', priceKrw: 20_000, assets: [scales, chords] };

test.each([
  ['no difference', {}, []],
  ['a new title', { title: 'Jazz' }, [{ kind: 'title', before: 'Jazz piano', after: 'Jazz' }]],
  ['a new price', { priceKrw: 9_000 }, [{ kind: 'price', before: 20_000, after: 9_000 }]],
  [
    'an asset added first, without a reorder',
    { assets: [rhythm, scales, chords] },
    [{ kind: 'added', asset: rhythm }],
  ],
  [
    'the first asset removed, without a reorder',
    { assets: [chords] },
    [{ kind: 'removed', asset: scales }],
  ],
  [
    'a renamed lesson',
    { assets: [renamedScales, chords] },
    [{ kind: 'renamed', asset: renamedScales, before: 'scales' }],
  ],
  ['swapped assets', { assets: [chords, scales] }, [{ kind: 'reordered' }]],
  [
    'a new sample',
    { assets: [sampleScales, chords] },
    [{ kind: 'sample', before: null, after: sampleScales }],
  ],
])('lists %s', (_name, changes, expectedChanges) => {
  expect(listProductChanges(approved, { ...approved, ...changes })).toEqual(expectedChanges);
});

test('a file replaced by one of the same name is added and removed', () => {
  const replacement = createAsset('upload-2', { title: 'scales', fileName: 'scales.mp4' });

  const changes = listProductChanges(approved, { ...approved, assets: [replacement, chords] });

  expect(changes.map(({ kind }) => kind)).toEqual(['added', 'removed']);
});
