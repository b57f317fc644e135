import { defineMessages } from '../defineMessages';

export const lecture = defineMessages({}, {});
