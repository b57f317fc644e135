import { approveProduct, rejectProduct } from './reviewProduct';
import { saveProduct } from './saveProduct';
import { setProductVisibility } from './setProductVisibility';
import { submitProduct } from './submitProduct';

export const productHandlers = {
  approveProduct,
  rejectProduct,
  saveProduct,
  setProductVisibility,
  submitProduct,
};
