import { waitFor } from '@testing-library/react-native';

import { createEpub } from '@/dev/seed/files/createEpub';
import { getEntitlementId } from '@/domain/order';

import { createTestPhone, type TestPhone } from './createTestPhone';
import { server } from './nodeBridge';

export const PDF = { fileName: '악보.pdf', content: server.PDF_CONTENT };
const EPUB = {
  fileName: 'book.epub',
  content: createEpub({ title: 'Book', author: 'Mira', language: 'en', chapters: [] }),
};

type DocumentName = 'pdf-viewer' | 'epub-viewer';

/** Launches the app at a purchased file, whose saved position is `position`. */
async function launchViewer(
  file: { fileName: string; content: Uint8Array },
  position: number,
  isStampEnabled = false,
) {
  const [seller, buyer] = await Promise.all([server.createSeller(), server.createUser()]);
  const product = await server.createProduct(seller, {
    type: 'ebook',
    isStampEnabled,
    assets: [await server.uploadFile(seller, file)],
  });
  await server.purchaseProduct({ buyerId: buyer.userId, productId: product.id });
  const ref = server.collections.entitlements.doc(getEntitlementId(buyer.userId, product.id));
  const assetId = product.assets[0]!.id;

  await ref.update({ progress: { [assetId]: position } });

  const phone = createTestPhone();
  const url = `/purchases/${ref.id}/files/${assetId}`;
  await phone.launchApp({ user: buyer, url });
  const getProgress = async () => (await ref.get()).data()?.progress;
  return { phone, url, assetId, getProgress, buyer, product };
}

export function waitForCommand({ webView }: TestPhone, document: DocumentName, command: object) {
  return waitFor(() => expect(webView.getPostedMessages(document).at(-1)).toMatchObject(command));
}

export function reportPage({ webView }: TestPhone, pageNumber: number) {
  webView.sendMessage('pdf-viewer', { type: 'page-changed', pageNumber, pageCount: 8 });
}

/** Waits until the app asks for `pageNumber`, and answers as the document does. */
export async function launchPdf(pageNumber: number, { isStampEnabled = false } = {}) {
  const viewer = await launchViewer(PDF, pageNumber, isStampEnabled);
  await waitForCommand(viewer.phone, 'pdf-viewer', { type: 'open', pageNumber });
  reportPage(viewer.phone, pageNumber);
  return viewer;
}

export async function launchBook() {
  const viewer = await launchViewer(EPUB, 0.25);
  const { webView } = viewer.phone;
  await waitForCommand(viewer.phone, 'epub-viewer', { type: 'open', position: 0.25 });
  const entries = ['Scales', 'Chords'].map((title) => ({ title, depth: 0 }));
  const location = { position: 0.25, chapterIndex: 0, chapterCount: 2, entryIndex: 0 };
  webView.sendMessage('epub-viewer', { type: 'contents-loaded', entries });
  webView.sendMessage('epub-viewer', { type: 'location-changed', location });
  return viewer;
}
