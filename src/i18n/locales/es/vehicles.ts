export const vehicles = { defaultName: 'Mi auto' };
