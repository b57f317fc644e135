import { defineMessages } from '../defineMessages';

export const imageCrop = defineMessages({}, {});
