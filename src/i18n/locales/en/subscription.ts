export const subscription = {
  title: 'Premium',
  productName: 'Worthmile Premium',
  statuses: {
    none: 'Free plan',
    trial: 'Free trial',
    active: 'Premium is active',
    expired: 'Premium has ended',
    earlyAccess: 'Early access — premium free',
  },
};
