export const profit = {};
