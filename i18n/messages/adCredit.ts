import { defineMessages } from '../defineMessages';

export const adCredit = defineMessages({}, {});
