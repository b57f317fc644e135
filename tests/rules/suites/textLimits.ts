import { limits } from '@/domain/limits';
import { socialPlatformSchema } from '@/domain/socialLinks';

import { setBlock, updateFields, updatePage } from '../support/clientWrites';
import { createLinkBlock, createTextBlock } from '../support/documents';

type TextField = [name: string, maxLength: number, writeText: (text: string) => Promise<string>];

const textFields: TextField[] = [
  [
    'displayName',
    limits.maxDisplayNameLength,
    (displayName) => updateFields('seller', 'users/seller', { displayName }),
  ],
  ['title', limits.maxTitleLength, (title) => updatePage('seller', { title })],
  ['bio', limits.maxBioLength, (bio) => updatePage('seller', { bio })],
  ['label', limits.maxTitleLength, (label) => setBlock('seller', createLinkBlock({ label }))],
  ['url', limits.maxLinkLength, (url) => setBlock('seller', createLinkBlock({ url }))],
  ['body', limits.maxTextLength, (body) => setBlock('seller', createTextBlock({ body }))],
];

export function defineTextLimitTests(): void {
  describe.each(socialPlatformSchema.options)('the social link for %s', (platform) => {
    test.each([
      ['allowed', limits.maxSocialLinkLength],
      ['denied', limits.maxSocialLinkLength + 1],
    ])('is %s with %i characters', async (decision, length) => {
      const socialLinks = { [platform]: 'a'.repeat(length) };

      expect(await updatePage('seller', { socialLinks })).toBe(decision);
    });
  });

  describe.each(textFields)(
    '%s, limited to %i UTF-16 code units',
    (_name, maxLength, writeText) => {
      describe.each(['가', '🎹'])('filled with %s', (character) => {
        const longestText = character.repeat(maxLength / character.length);

        test('is allowed at the limit', async () => {
          expect(await writeText(longestText)).toBe('allowed');
        });

        test('is denied one code unit over the limit', async () => {
          expect(await writeText(`${longestText}a`)).toBe('denied');
        });
      });
    },
  );
}
