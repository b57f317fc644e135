export const settlementHandlers = {};
