import { defineMessages } from '../defineMessages';

export const settlements = defineMessages({}, {});
