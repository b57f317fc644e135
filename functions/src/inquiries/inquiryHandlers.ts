export const inquiryHandlers = {};
