export const earnings = {
  picker: {
    label: 'Ingreso vinculado',
    none: 'Ninguno',
    hint: 'Es solo una referencia. El dinero nunca se cuenta dos veces.',
    emptyHint: 'No hay ingresos registrados cerca de esta hora.',
  },
};
