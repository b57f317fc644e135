import type { Question } from '@/domain/product';

import { createProductStorefront } from './createProductStorefront';
import { listInputValues } from './readHtml';

/** `createProductStorefront` with a commission, whose product page the visitor has open. */
export async function createCommissionStorefront(questions?: Question[]) {
  const storefront = await createProductStorefront({
    type: 'commission',
    ...(questions && { questions }),
  });
  const { buyer, client, productPath, checkoutPath, followRedirect } = storefront;
  const { html: productHtml } = await client.get(productPath);

  /** Submits the form of `html`, with `answers` in the order of its questions. */
  function submitBrief(answers: string[], html = productHtml) {
    return client.post(`${checkoutPath}/brief`, [
      ...listInputValues(html, 'hidden'),
      ...answers.map((answer): [string, string] => ['answer[]', answer]),
    ]);
  }

  /** Submits `answers` while signed out, signs in on the way, and returns the checkout page. */
  async function openCheckout(answers = ['Moon River', '']) {
    const { location: signInUrl } = await followRedirect(submitBrief(answers));
    const { email, password } = buyer;
    return followRedirect(client.post(signInUrl, { email, password }));
  }

  async function countDrafts(): Promise<number> {
    return (await storefront.context.firestore.collection('briefDrafts').get()).size;
  }

  return { ...storefront, submitBrief, openCheckout, countDrafts };
}
