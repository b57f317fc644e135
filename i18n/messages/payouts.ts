import { defineMessages } from '../defineMessages';

export const payouts = defineMessages({}, {});
