import { changeSlots } from './changeSlots';
import { deletePost } from './deletePost';
import { deleteProduct } from './deleteProduct';
import { discardRevision } from './discardRevision';
import { duplicateProduct } from './duplicateProduct';
import { approveProduct, rejectProduct } from './reviewProduct';
import { savePost } from './savePost';
import { saveProduct } from './saveProduct';
import { saveSellerDetails } from './saveSellerDetails';
import { setProductVisibility } from './setProductVisibility';
import { submitProduct } from './submitProduct';

export const productHandlers = {
  approveProduct,
  changeSlots,
  deletePost,
  deleteProduct,
  discardRevision,
  duplicateProduct,
  rejectProduct,
  savePost,
  saveProduct,
  saveSellerDetails,
  setProductVisibility,
  submitProduct,
};
