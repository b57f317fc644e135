import { accountDeletion } from './messages/accountDeletion';
import { adCredit } from './messages/adCredit';
import { auth } from './messages/auth';
import { billing } from './messages/billing';
import { common } from './messages/common';
import { discounts } from './messages/discounts';
import { downloads } from './messages/downloads';
import { editor } from './messages/editor';
import { errors } from './messages/errors';
import { handle } from './messages/handle';
import { imageCrop } from './messages/imageCrop';
import { inquiries } from './messages/inquiries';
import { insights } from './messages/insights';
import { lecture } from './messages/lecture';
import { library } from './messages/library';
import { moderation } from './messages/moderation';
import { notifications } from './messages/notifications';
import { orderActions } from './messages/orderActions';
import { orders } from './messages/orders';
import { payouts } from './messages/payouts';
import { plan } from './messages/plan';
import { posts } from './messages/posts';
import { productContent } from './messages/productContent';
import { productForm } from './messages/productForm';
import { products } from './messages/products';
import { productTypes } from './messages/productTypes';
import { promotions } from './messages/promotions';
import { purchase } from './messages/purchase';
import { reader } from './messages/reader';
import { refunds } from './messages/refunds';
import { review } from './messages/review';
import { richText } from './messages/richText';
import { sell } from './messages/sell';
import { sellerDetails } from './messages/sellerDetails';
import { settings } from './messages/settings';
import { settlements } from './messages/settlements';
import { share } from './messages/share';
import { slots } from './messages/slots';
import { staff } from './messages/staff';
import { uploads } from './messages/uploads';
import { validation } from './messages/validation';
import { viewer } from './messages/viewer';

export const messageGroups = {
  accountDeletion,
  auth,
  billing,
  common,
  editor,
  errors,
  handle,
  library,
  orders,
  productContent,
  productForm,
  products,
  productTypes,
  review,
  richText,
  sell,
  settings,
  share,
  posts,
  sellerDetails,
  slots,
  uploads,
  imageCrop,
  insights,
  lecture,
  reader,
  discounts,
  downloads,
  promotions,
  purchase,
  validation,
  viewer,
  staff,
  moderation,
  notifications,
  inquiries,
  adCredit,
  plan,
  payouts,
  settlements,
  refunds,
  orderActions,
};
