import { detectTrafficSource } from '@/functions/src/storefront/insights/detectTrafficSource';
import { USER_AGENTS } from '@/tests/support/userAgents';

const DIRECT_ARRIVAL = { utmSource: '', referrer: '', userAgent: USER_AGENTS.safari };

test.each([
  ['', 'direct'],
  ['https://l.instagram.com/', 'instagram'],
  ['https://l.threads.com/', 'threads'],
  ['https://m.youtube.com/', 'youtube'],
  ['android-app://com.google.android.youtube/', 'youtube'],
  ['https://open.kakao.com/', 'kakaotalk'],
  ['https://www.tiktok.com/', 'tiktok'],
  ['https://t.co/Ab12', 'x'],
  ['https://lm.facebook.com/', 'facebook'],
  ['https://m.blog.naver.com/mira', 'naver'],
  ['https://www.google.com/', 'google'],
  ['https://www.google.co.kr/', 'google'],
  ['https://mail.google.com/', 'other'],
  ['https://www.netflix.com/', 'other'],
  ['https://blog.example/instagram.com', 'other'],
  ['not a URL', 'other'],
])('the referrer "%s" is %s', (referrer, expected) => {
  expect(detectTrafficSource({ ...DIRECT_ARRIVAL, referrer })).toBe(expected);
});

test.each([
  ['ig', 'instagram'],
  [' Instagram ', 'instagram'],
  ['ig_web_copy_link', 'instagram'],
  ['youtube.com', 'youtube'],
  ['카톡', 'kakaotalk'],
  ['twitter', 'x'],
  ['xmas', 'other'],
])('utm_source "%s" is %s', (utmSource, expected) => {
  expect(detectTrafficSource({ ...DIRECT_ARRIVAL, utmSource })).toBe(expected);
});

test('utm_source outranks the referrer', () => {
  const arrival = { ...DIRECT_ARRIVAL, utmSource: 'youtube', referrer: 'https://t.co/' };

  expect(detectTrafficSource(arrival)).toBe('youtube');
});

test('the referrer outranks the in-app browser', () => {
  const arrival = { utmSource: '', referrer: 'https://t.co/', userAgent: USER_AGENTS.naver };

  expect(detectTrafficSource(arrival)).toBe('x');
});
