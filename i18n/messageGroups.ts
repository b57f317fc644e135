import { auth } from './messages/auth';
import { common } from './messages/common';
import { editor } from './messages/editor';
import { errors } from './messages/errors';
import { handle } from './messages/handle';
import { library } from './messages/library';
import { orders } from './messages/orders';
import { productForm } from './messages/productForm';
import { products } from './messages/products';
import { productTypes } from './messages/productTypes';
import { review } from './messages/review';
import { richText } from './messages/richText';
import { sell } from './messages/sell';
import { settings } from './messages/settings';
import { validation } from './messages/validation';
import { viewer } from './messages/viewer';

export const messageGroups = {
  auth,
  common,
  editor,
  errors,
  handle,
  library,
  orders,
  productForm,
  products,
  productTypes,
  review,
  richText,
  sell,
  settings,
  validation,
  viewer,
};
