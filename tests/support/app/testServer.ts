import { getStorefrontUrl, LOOPBACK_HOST, PROJECT_ID } from '@/dev/addresses';
import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import { getPageUrl } from '@/domain/storefrontUrls';
import { getCollections } from '@/functions/src/firestore/collections';

import { callAction } from '../server/callAction';
import { createTestContext } from '../server/createTestContext';
import { createProduct, editProduct, getProduct } from '../server/productFactories';
import { PDF_CONTENT } from '../server/uploadFactories';
import { createHandle, createSeller, createStaff, createUser } from '../server/userFactories';

const context = createTestContext({ projectId: PROJECT_ID });

/** The server's factories, bound to the project that the app and the deployed functions use. */
export const server = {
  context,
  collections: getCollections(context.firestore),
  PDF_CONTENT,
  createHandle,
  createUser: createUser.bind(null, context),
  createStaff: createStaff.bind(null, context),
  createSeller: createSeller.bind(null, context),
  createProduct: createProduct.bind(null, context),
  editProduct: editProduct.bind(null, context),
  getProduct: getProduct.bind(null, context),
  purchaseProduct: purchaseProduct.bind(null, context),
  callAction,

  async fetchPublicPage(handle: string): Promise<string> {
    const response = await fetch(getPageUrl(getStorefrontUrl(LOOPBACK_HOST), handle));
    if (!response.ok) throw new Error(`The page of ${handle} returned ${response.status}.`);
    return response.text();
  },
};
