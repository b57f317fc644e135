import type { ServerContext } from '@/functions/src/context';
import { getCollections } from '@/functions/src/firestore/collections';
import { getDocument } from '@/functions/src/firestore/getDocument';
import { createWebReport } from '@/functions/src/storefront/reports/reportForm';

import { hanaLullabies } from './creators';
import { backdateContext } from './seedContext';

/** Two open reports from the web. The pages must already be published. */
export async function seedReports(context: ServerContext): Promise<void> {
  const { publishedPages, publishedProducts } = getCollections(context.firestore);
  const [miraPage, hanaPage, product] = await context.firestore.runTransaction(
    (transaction) =>
      Promise.all([
        getDocument(transaction, publishedPages.doc('mira')),
        getDocument(transaction, publishedPages.doc('hana')),
        getDocument(transaction, publishedProducts.doc(hanaLullabies.productId)),
      ]),
    { readOnly: true },
  );

  await createWebReport(
    backdateContext(context, 1.2),
    { sellerPage: hanaPage, product },
    {
      category: 'copyright',
      details:
        'The third piece looks like my arrangement of "Harbour Lights" from 2024, with the same chords and fingering.',
      email: 'elena.ruiz@example.com',
    },
  );
  await createWebReport(
    backdateContext(context, 0.2),
    { sellerPage: miraPage },
    { category: 'spam', details: '같은 링크를 댓글에 계속 올려요.', email: null },
  );
}
