export const deduction = {};
