export const subscription = {
  title: 'Premium',
  productName: 'Worthmile Premium',
  statuses: {
    none: 'Ücretsiz plan',
    trial: 'Ücretsiz deneme',
    active: 'Premium etkin',
    expired: 'Premium sona erdi',
    earlyAccess: 'Erken erişim — Premium ücretsiz',
  },
};
