import { defineMessages } from '../defineMessages';

export const uploads = defineMessages({}, {});
