import { createTranslator } from '@/i18n/createTranslator';

import { accounts } from '../../seed/accounts';
import type { Scene } from '../Scene';
import { purchaseScenes } from './libraryPurchases';
import { openLink, scrollList, signInAsNewBuyer } from './librarySteps';

const SLOW_BYTES_PER_SECOND = 10_000;

function createListScene(suffix: string, appearance: Partial<Scene> = {}): Scene {
  const translate = createTranslator(appearance.language ?? 'en');
  return {
    ...appearance,
    name: `library-list${suffix}`,
    async run(tools) {
      const { page, press, waitForText } = tools;
      const capture = (name: string) => tools.capture(`${name}${suffix}`);
      const search = page.getByRole('searchbox');
      await signInAsNewBuyer(tools, appearance.language);

      await press(translate('downloads.title'));
      await capture('library-downloads-empty');
      await press(translate('common.back'));
      await press(translate('downloads.downloadFile', { title: 'Seoul after dark' }));
      await waitForText(new RegExp(`^${translate('library.downloaded')}$`));
      await scrollList(page, -2_000);
      await capture('library');
      await scrollList(page, 2_000);
      await capture('library-end');
      await press(translate('library.search'));
      await search.fill('잦');
      await capture('library-search');
      await search.fill('violin');
      await capture('library-no-match');
      await search.fill('jazz');
      await press(/^Jazz piano from zero Mira/);
      await press(translate('downloads.downloadFile', { title: 'Daily warm-up.pdf' }));
      await waitForText(translate('downloads.downloaded', { size: '' }));
      await capture('library-files');
      await press(translate('common.back'));
      await press(translate('library.closeSearch'));
      await press(translate('downloads.title'));
      await capture('library-downloads');
      await press(translate('downloads.removeAll'));
      await capture('library-downloads-remove');
    },
  };
}

export const libraryScenes: Scene[] = [
  {
    name: 'library-empty',
    login: 'new',
    async run({ page, capture, press, waitForText }) {
      await waitForText('Nothing here yet');
      await capture('library-empty');
      await openLink(page, 'order');
      await waitForText("This isn't in your Library");
      await capture('library-link-missing');
      await openLink(page, 'emma_first-snow');
      await waitForText('Bought with another account');
      await capture('library-link-other-account');
      await press('Switch account');
      await press('Sign out');
      await waitForText('Sign in with the account you paid with.');
      await capture('library-link-sign-in');
    },
  },
  createListScene(''),
  createListScene('-dark-korean-320', { colorScheme: 'dark', language: 'ko', width: 320 }),
  ...purchaseScenes,
  {
    name: 'library-transfers',
    login: accounts.buyer,
    async run({ page, capture, press, waitForText }) {
      await press(/^Jazz piano from zero/);
      await waitForText('2 files');
      const session = await page.context().newCDPSession(page);
      await page.evaluate(() => {
        navigator.storage.estimate = () => Promise.resolve({ quota: 0, usage: 0 });
      });
      await press('Download Daily warm-up.pdf');
      await waitForText('out of storage');
      await page.evaluate(() => Reflect.deleteProperty(navigator.storage, 'estimate'));
      await session.send('Network.emulateNetworkConditions', {
        offline: false,
        latency: 0,
        downloadThroughput: SLOW_BYTES_PER_SECOND,
        uploadThroughput: -1,
      });
      await press('Download Jazz piano from zero.pdf');
      await waitForText(/ left$/);
      await capture('library-files-transfers');
      await page.context().setOffline(true);
      await capture('library-files-offline');
      await press('Back');
      await capture('library-offline');
      await press(/^Seoul after dark/);
      await waitForText('Not downloaded yet');
      await capture('library-not-downloaded');
    },
  },
];
