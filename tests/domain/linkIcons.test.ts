import { getLinkIconName } from '@/domain/linkIcons';

test.each([
  ['https://www.youtube.com/@mira', 'logo-youtube'],
  ['https://youtu.be/abc', 'logo-youtube'],
  ['https://smartstore.naver.com/mira', 'bag-handle-outline'],
  ['https://mira.tistory.com/', 'reader-outline'],
  ['https://notyoutube.com/', 'link-outline'],
  ['https://youtube.com.example.com/', 'link-outline'],
  ['https://example.com/youtube.com', 'link-outline'],
  ['mailto:mira@example.com', 'mail-outline'],
  ['tel:010-0000-0000', 'call-outline'],
])('%s has the icon %s', (url, iconName) => {
  expect(getLinkIconName(url)).toBe(iconName);
});
