export const vehicles = { defaultName: 'Arabam' };
