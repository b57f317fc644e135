import { limits } from '@/domain/limits';

function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

const maxAnswerLength = limits.maxAnswerLength.toLocaleString('en');

export const englishProductText = {
  product: {
    fileCount: (count: number) => formatCount(count, 'file'),
    lessonCount: (count: number) => formatCount(count, 'lesson'),
    questionCount: (count: number) => formatCount(count, 'question'),
    hours: (count: number) => formatCount(count, 'hour'),
    minutes: (count: number) => formatCount(count, 'minute'),
    files: 'What you get',
    lessons: 'Lessons',
    fileDelivery: 'Yours to read in the Madang app as soon as you pay.',
    stampNotice: 'Your name and order number are printed at the foot of each PDF page.',
    lessonDelivery: 'Yours to watch in the Madang app as soon as you pay.',
    sample: 'Free sample',
    watchSample: 'Watch free',
    downloadSample: 'Download free sample',
    previews: 'Preview',
    previewImage: (position: number, count: number) => `Preview ${position} of ${count}`,
    videoLink: 'Watch the video',
    buy: 'Buy now',
  },
  membership: {
    billing: 'Billed monthly',
    title: 'How it works',
    posts: { title: 'All member posts', body: 'Read past and new posts in the Madang app.' },
    renewal: {
      title: 'Renews on the day you join',
      body: 'Your regular monthly price never goes up.',
    },
    cancellation: { title: 'Cancel any time', body: 'Access lasts until your paid month ends.' },
    join: 'Join now',
  },
  slots: {
    title: 'Choose a time',
    timeZone: 'Korea time',
    remaining: (count: number) => `${count.toLocaleString('en')} left`,
    unavailable: 'Unavailable',
    emptyTitle: 'No open times right now',
    emptyBody: 'The creator may add more, so check back soon.',
    emptyFromDate: 'Nothing is scheduled from this date on.',
    earliest: 'Earliest times',
    later: 'Later times',
    date: 'Jump to a date',
    showDate: 'Show',
    book: 'Book this time',
    noneOpen: 'No open times',
  },
  brief: {
    title: 'Your request',
    hint: `Your answers go to the creator and aren’t public. Up to ${maxAnswerLength} characters each.`,
    optional: '(optional)',
    skipped: 'No answer',
    'answer-required': () => 'Answer this question to continue.',
    'answer-too-long': (length: number) =>
      `Use at most ${maxAnswerLength} characters. This answer has ${length.toLocaleString('en')}.`,
    invalid: 'Some answers need a change. Everything you wrote is kept.',
    questionsChanged: 'The creator has changed the questions. Check your answers, then continue.',
    rateLimited: 'Too many attempts. Wait a minute, then continue. Everything you wrote is kept.',
    orphanedTitle: 'Answers to removed questions',
    orphanedHint: 'These won’t be sent. Copy what you still need into an answer.',
    submit: 'Continue',
  },
  sellerDetails: {
    title: 'Seller details',
    pageName: 'Page',
    kind: 'Seller type',
    individual: 'Individual',
    businessName: 'Business name',
    representativeName: 'Representative',
    registrationNumber: 'Business registration number',
    mailOrderNumber: 'Mail-order business number',
    address: 'Address',
    phoneNumber: 'Phone',
    email: 'Email',
    individualNotice: 'An individual seller’s legal name and phone number aren’t public.',
    missingNotice: 'This creator hasn’t provided business details.',
    contact: 'For a problem with a purchase, write to',
  },
};
