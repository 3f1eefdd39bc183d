export const subscription = {
  title: 'Premium',
  productName: 'Worthmile Premium',
  statuses: {
    none: 'Plan gratis',
    trial: 'Prueba gratis',
    active: 'Premium está activo',
    expired: 'Premium terminó',
    earlyAccess: 'Acceso anticipado: Premium gratis',
  },
};
