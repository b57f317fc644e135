import { defineMessages } from '../defineMessages';

export const purchase = defineMessages({}, {});
