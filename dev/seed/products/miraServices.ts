import { sceneCovers } from '../art/sceneCovers';
import { createLeadSheetFile, createLessonFile, createScoreFile } from '../files/seedFiles';
import type { SeedProduct } from '../SeedCreator';

export const miraServices = {
  practiceClub: {
    productId: 'practice-club',
    type: 'membership',
    title: 'The practice club',
    descriptionHtml:
      '<p>Practise with me all year. Every month, members get:</p><ul><li><p>A new score before anyone else</p></li><li><p>A video that walks through it</p></li><li><p>A small weekly challenge</p></li></ul>',
    priceKrw: 7_900,
    coverSvg: sceneCovers.noteCircle,
    posts: [
      {
        title: 'Welcome to the club',
        bodyHtml:
          '<p>I am so glad you are here. This is how it works:</p><ol><li><p>A new score arrives every month</p></li><li><p>We practise it together, <strong>twenty minutes a day</strong></p></li><li><p>You tell me where you got stuck</p></li></ol>',
        attachments: [],
        daysAgo: 25,
      },
      {
        title: 'New score: Morning tram',
        bodyHtml:
          '<p>This one began as a tune I hummed on the way to the studio.</p><h2>Watch out for</h2><ul><li><p>The leap in measure 6</p></li><li><p>The left hand, which stays <em>quiet</em> throughout</p></li></ul>',
        attachments: [
          createScoreFile('Morning tram.pdf', 'Morning Tram', 3),
          createLeadSheetFile('Morning tram, one page.png', 'Morning Tram'),
        ],
        daysAgo: 12,
      },
      {
        title: 'This week: eight measures at half speed',
        bodyHtml:
          '<p>Set the metronome to 50 and play along with the video.</p><blockquote><p>If you can hear every note of the chord, you are slow enough.</p></blockquote>',
        attachments: [createLessonFile('Play along.mp4', 'Play along', 48)],
        daysAgo: 2,
      },
    ],
    createdDaysAgo: 26,
    outcome: { status: 'approved' },
  },
  privateLesson: {
    productId: 'private-lesson',
    type: 'booking',
    title: 'One-to-one piano lesson',
    descriptionHtml:
      '<p>Fifty minutes by video call, on <strong>the piece you are playing now</strong>. Put your phone where I can see both hands.</p><p>In English or Korean.</p>',
    priceKrw: 60_000,
    coverSvg: sceneCovers.calendar,
    meetingDetails: 'https://meet.example.com/mira-piano\nPlease join five minutes early.',
    slots: { weekdays: [2, 4, 6], minuteOfDay: 19 * 60, weekCount: 4, minutes: 50, capacity: 1 },
    createdDaysAgo: 22,
    outcome: { status: 'approved' },
  },
  arrangement: {
    productId: 'your-song-arranged',
    type: 'commission',
    title: 'Your song, arranged for you',
    descriptionHtml:
      '<p>Tell me the song and how well you play, and I will write an arrangement that <strong>fits your hands</strong>.</p><p>You get a PDF of up to four pages within two weeks.</p>',
    priceKrw: 120_000,
    coverSvg: sceneCovers.manuscript,
    questions: [
      { id: 'song', prompt: 'Which song would you like?', required: true },
      { id: 'level', prompt: 'What is the hardest piece you can play?', required: true },
      { id: 'occasion', prompt: 'Is it for a special day?', required: false },
    ],
    createdDaysAgo: 18,
    outcome: { status: 'approved' },
  },
} satisfies Record<string, SeedProduct>;
