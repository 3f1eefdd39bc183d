export const expenses = {
  categories: {
    gas: 'Gasolina',
    maintenance: 'Mantenimiento',
    insurance: 'Seguro',
    carPayment: 'Pago del auto',
    parking: 'Estacionamiento',
    tolls: 'Peajes',
    phone: 'Teléfono',
    other: 'Otro',
  },
};
