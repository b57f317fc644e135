import { defineMessages } from '../defineMessages';

export const reader = defineMessages({}, {});
