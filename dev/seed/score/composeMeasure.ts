/** A pitch is a count of diatonic steps above the bottom line of its staff. */
export interface Note {
  beat: number;
  beatCount: number;
  pitch: number;
}

interface Measure {
  chordName: string;
  trebleNotes: Note[];
  bassNotes: Note[];
}

/** The roots are pitches on the bass staff, whose bottom line is G2. */
const CHORDS = [
  { name: 'Dm7', root: 4 },
  { name: 'G7', root: 0 },
  { name: 'Cmaj7', root: 3 },
  { name: 'Fmaj7', root: -1 },
  { name: 'Em7', root: 5 },
  { name: 'Am7', root: 1 },
  { name: 'G7', root: 0 },
  { name: 'C6', root: 3 },
];

/** Note lengths in beats. Eighth notes come in pairs, which share a beam. */
const RHYTHMS = [
  [1, 0.5, 0.5, 1, 1],
  [0.5, 0.5, 0.5, 0.5, 2],
  [1, 1, 0.5, 0.5, 1],
  [2, 0.5, 0.5, 1],
  [0.5, 0.5, 1, 0.5, 0.5, 1],
];
const PHRASE_END_RHYTHM = [2, 2];

const CONTOURS = [
  [0, 1, 2, 4, 2, 1],
  [4, 3, 2, 1, 0, 2],
  [2, 4, 3, 2, 0, 1],
];

/** The treble staff's bottom line, E4, is two steps below a G. */
const TREBLE_PITCH_OFFSET = 2;

function getCyclicItem<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError('items must not be empty.');
  return item;
}

/** Deterministic: `variation` selects which rhythm and contour each measure gets. */
export function composeMeasure(measureIndex: number, variation: number): Measure {
  const chord = getCyclicItem(CHORDS, measureIndex);
  const rhythm =
    measureIndex % 4 === 3 ? PHRASE_END_RHYTHM : getCyclicItem(RHYTHMS, measureIndex + variation);
  const contour = getCyclicItem(CONTOURS, measureIndex * 2 + variation);
  const trebleRoot = ((chord.root + TREBLE_PITCH_OFFSET + 1) % 7) - 1;

  return {
    chordName: chord.name,
    trebleNotes: rhythm.map((beatCount, index) => ({
      beat: rhythm.slice(0, index).reduce((sum, length) => sum + length, 0),
      beatCount,
      pitch: trebleRoot + getCyclicItem(contour, index),
    })),
    bassNotes: [
      { beat: 0, beatCount: 2, pitch: chord.root },
      { beat: 2, beatCount: 2, pitch: chord.root + 4 },
    ],
  };
}
