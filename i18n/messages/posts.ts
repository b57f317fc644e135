import { defineMessages } from '../defineMessages';

export const posts = defineMessages({}, {});
