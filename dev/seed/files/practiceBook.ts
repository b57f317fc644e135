import type { Book } from './createEpub';

function createChapter(title: string, ...paragraphs: string[]) {
  return { title, bodyHtml: paragraphs.map((paragraph) => `<p>${paragraph}</p>`).join('') };
}

export const practiceBook: Book = {
  title: 'The Late Beginner',
  author: 'Mira Han',
  language: 'en',
  chapters: [
    createChapter(
      'You are not too late',
      'Most of my students sat down at a piano for the first time after thirty. Every one of them began by apologising for it. None of them needed to.',
      'A child has time, and you have something just as useful: you already know what you want to hear. You have listened to music for decades. Your ears are years ahead of your hands, and this book is about closing that gap without losing heart on the way.',
      'Pick one song that you love. Write its name on the first page of a notebook. Everything in these chapters is in service of that song.',
    ),
    createChapter(
      'Twenty minutes',
      'Twenty minutes a day beats three hours on Sunday. The hands learn overnight, so what counts is <em>how many nights</em> you give them.',
      'Spend five minutes on something easy, ten on the one measure that goes wrong, and five playing whatever you like. Stop while you still want to go on.',
      'Leave the lid open and the music on the stand. The hardest part of practice is the walk across the room.',
    ),
    createChapter(
      'Slow is a skill',
      'When a passage fails, you will want to play it again at once, at the same speed. That only rehearses the mistake.',
      'Halve the tempo. If it still fails, halve it again. <strong>Play it slowly enough that you never have to stop</strong>, three times in a row, and only then move the metronome up one notch.',
      'In my studio we say 천천히, 그러나 멈추지 않고: slowly, but without stopping.',
    ),
    createChapter(
      'Playing for someone',
      'A piece is finished when another person has heard it. Choose someone kind, and tell them the date a week ahead.',
      'You will play a wrong note. Keep the left hand going, and nobody but you will remember it. Then turn to a new page of the notebook, and write down the next song.',
    ),
  ],
};
