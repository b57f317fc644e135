import { defineMessages } from '../defineMessages';

export const sellerDetails = defineMessages({}, {});
