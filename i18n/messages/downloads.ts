import { defineMessages } from '../defineMessages';

export const downloads = defineMessages({}, {});
