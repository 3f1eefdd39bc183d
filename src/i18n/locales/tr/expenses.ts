export const expenses = {
  categories: {
    gas: 'Yakıt',
    maintenance: 'Bakım',
    insurance: 'Sigorta',
    carPayment: 'Araç taksiti',
    parking: 'Otopark',
    tolls: 'Geçiş ücreti',
    phone: 'Telefon',
    other: 'Diğer',
  },
};
