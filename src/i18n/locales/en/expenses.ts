export const expenses = {
  categories: {
    gas: 'Gas',
    maintenance: 'Maintenance',
    insurance: 'Insurance',
    carPayment: 'Car payment',
    parking: 'Parking',
    tolls: 'Tolls',
    phone: 'Phone',
    other: 'Other',
  },
};
