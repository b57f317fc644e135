import { defineMessages } from '../defineMessages';

export const inquiries = defineMessages({}, {});
