import { screen, waitFor } from '@testing-library/react-native';

import { createTestPhone } from './createTestPhone';
import { server } from './nodeBridge';

type Seller = Awaited<ReturnType<typeof server.createSeller>>;

/** Opens the Editor, and waits until it has loaded. */
export async function launchEditor(seller: Seller) {
  const phone = createTestPhone();
  await phone.launchApp({ user: seller, url: '/editor' });
  await screen.findByRole('button', { name: 'Add a block' });
  return phone;
}

/** Opens the Editor of a new seller whose page has one valid link for each label. */
export async function launchEditorWithLinks(...labels: string[]) {
  const seller = await server.createSeller();
  await server.addBlocks(
    seller.userId,
    labels.map((label) => ({ label })),
  );
  return { seller, phone: await launchEditor(seller) };
}

/** Polls, because a trigger republishes the page and the storefront caches it. */
export async function expectPublicPage(
  { handle }: Seller,
  { presentText, absentText }: { presentText: string; absentText?: string },
): Promise<void> {
  await waitFor(
    async () => {
      const html = await server.fetchPublicPage(handle);
      expect(html).toContain(presentText);
      if (absentText) expect(html).not.toContain(absentText);
    },
    { interval: 500 },
  );
}

/** Waits until the header shows Saved, and returns the labels of the page's stored links. */
export async function listSavedLabels({ userId }: Seller): Promise<string[]> {
  await screen.findByText('Saved');
  const blocks = await server.listBlocks(userId);
  return blocks.flatMap((block) => (block.kind === 'link' ? [block.label] : []));
}
