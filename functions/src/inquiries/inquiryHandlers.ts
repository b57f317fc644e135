import { markInquiryRead } from './markInquiryRead';
import { sendMessage } from './sendMessage';
import { setUserBlocked } from './setUserBlocked';

export const inquiryHandlers = { markInquiryRead, sendMessage, setUserBlocked };
