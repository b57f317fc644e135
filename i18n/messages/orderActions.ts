import { defineMessages } from '../defineMessages';

export const orderActions = defineMessages({}, {});
