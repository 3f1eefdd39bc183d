export const vehicles = { defaultName: 'My car' };
