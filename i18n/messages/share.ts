import { defineMessages } from '../defineMessages';

export const share = defineMessages({}, {});
