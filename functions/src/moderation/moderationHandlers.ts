export const moderationHandlers = {};
