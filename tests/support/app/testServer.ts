import { getStorefrontUrl, LOOPBACK_HOST, ports, PROJECT_ID } from '@/dev/addresses';
import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import { getPageUrl } from '@/domain/storefrontUrls';
import { getCollections } from '@/functions/src/firestore/collections';
import { closeSettlement } from '@/functions/src/settlements/closeSettlement';

import { callAction } from '../server/callAction';
import { createTestContext } from '../server/createTestContext';
import { deleteAccount, getRevokingClient } from '../server/deletionFactories';
import { saveDiscount } from '../server/discountFactories';
import {
  createInquiryParties,
  getInquiry,
  listMessages,
  sendMessage,
  sendMessages,
} from '../server/inquiryFactories';
import { addTraffic } from '../server/insightFactories';
import {
  askQuestion,
  listReports,
  reportInquiry,
  takeDownContent,
} from '../server/moderationFactories';
import { createProduct, editProduct, getProduct, savePost } from '../server/productFactories';
import { addAdCredit, startPromotion } from '../server/promotionFactories';
import {
  addReleasedSale,
  addSales,
  closePeriods,
  createPayoutInput,
} from '../server/settlementFactories';
import { addBlocks, getPage, listBlocks, listSlots } from '../server/storedDocuments';
import {
  createImageContent,
  MP4_CONTENT,
  PDF_CONTENT,
  uploadFile,
  uploadVideo,
} from '../server/uploadFactories';
import {
  createHandle,
  createSeller,
  createStaff,
  createUser,
  SELLER_DETAILS,
} from '../server/userFactories';

const context = createTestContext({ projectId: PROJECT_ID });

/** The server's factories, bound to the project that the app and the deployed functions use. */
export const server = {
  context,
  collections: getCollections(context.firestore),
  MP4_CONTENT,
  PDF_CONTENT,
  SELLER_DETAILS,
  createImageContent,
  createHandle,
  createUser: createUser.bind(null, context),
  createStaff: createStaff.bind(null, context),
  createSeller: createSeller.bind(null, context),
  createProduct: createProduct.bind(null, context),
  editProduct: editProduct.bind(null, context),
  getProduct: getProduct.bind(null, context),
  saveDiscount: saveDiscount.bind(null, context),
  savePost: savePost.bind(null, context),
  uploadFile: uploadFile.bind(null, context),
  uploadVideo: uploadVideo.bind(null, context),
  purchaseProduct: purchaseProduct.bind(null, context),
  addTraffic: addTraffic.bind(null, context),
  addSales: addSales.bind(null, context),
  addReleasedSale: addReleasedSale.bind(null, context),
  closePeriods: closePeriods.bind(null, context),
  createPayoutInput: createPayoutInput.bind(null, context),
  closeSettlement: closeSettlement.bind(null, context),
  addAdCredit: addAdCredit.bind(null, context),
  startPromotion: startPromotion.bind(null, context),
  addBlocks: addBlocks.bind(null, context),
  listBlocks: listBlocks.bind(null, context),
  listSlots: listSlots.bind(null, context),
  getPage: getPage.bind(null, context),
  askQuestion: askQuestion.bind(null, context),
  reportInquiry: reportInquiry.bind(null, context),
  listReports: listReports.bind(null, context),
  takeDownContent: takeDownContent.bind(null, context),
  createInquiryParties: createInquiryParties.bind(null, context),
  sendMessage: sendMessage.bind(null, context),
  sendMessages: sendMessages.bind(null, context),
  getInquiry: getInquiry.bind(null, context),
  listMessages: listMessages.bind(null, context),
  deleteAccount: deleteAccount.bind(null, context),
  getRevokingClient,
  callAction,

  /** The Auth emulator records the emails that it would send. */
  async listSentEmails(): Promise<unknown[]> {
    const response = await fetch(
      `http://${LOOPBACK_HOST}:${ports.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
    );
    return (await response.json()).oobCodes;
  },

  /** The review queue is paged, oldest first, and shared with the other tests. */
  async moveToReviewQueueFront(productId: string, offsetMs = 0): Promise<void> {
    const { products } = getCollections(context.firestore);
    await products.doc(productId).update({ submittedAt: new Date(offsetMs) });
  },

  /** The staff list of refund requests is shared and ordered like the review queue. */
  async moveToRefundRequestsFront(orderId: string): Promise<void> {
    const { orders } = getCollections(context.firestore);
    await orders.doc(orderId).update('refundRequest.requestedAt', new Date(0));
  },

  async fetchPublicPage(handle: string): Promise<string> {
    const response = await fetch(getPageUrl(getStorefrontUrl(LOOPBACK_HOST), handle));
    if (!response.ok) throw new Error(`The page of ${handle} returned ${response.status}.`);
    return response.text();
  },
};
