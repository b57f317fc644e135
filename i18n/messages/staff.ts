import { defineMessages } from '../defineMessages';

export const staff = defineMessages({}, {});
