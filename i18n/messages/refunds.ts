import { defineMessages } from '../defineMessages';

export const refunds = defineMessages({}, {});
