import { closeRefundRequest } from './closeRefundRequest';
import { markOrderDelivered } from './markOrderDelivered';
import { moveBooking } from './moveBooking';
import { recordOpening } from './recordOpening';
import { refundOrder } from './refundOrder';
import { requestRefund } from './requestRefund';

export const orderHandlers = {
  closeRefundRequest,
  markOrderDelivered,
  moveBooking,
  recordOpening,
  refundOrder,
  requestRefund,
};
