import { defineMessages } from '../defineMessages';

export const slots = defineMessages({}, {});
