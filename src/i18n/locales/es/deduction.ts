export const deduction = {
  banner: {
    message: 'Tu deducción de {{year}} usa una tarifa predeterminada de {{rate}} por milla.',
    action: 'Confirma la tarifa de {{year}}',
  },
};
