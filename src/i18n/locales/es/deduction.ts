export const deduction = {
  title: 'Tarifas de deducción',
  currentRate: 'Tarifa de hoy por milla de trabajo',
  example: '{{miles}} millas de trabajo deducen {{amount}}.',
  taxYears: 'Años fiscales',
  rule: 'Cada recorrido usa la tarifa del día en que empezó. Las millas personales nunca cuentan.',
  showEarlierYear: 'Mostrar un año anterior',
  dayPattern: 'D MMM',
  sources: {
    irs: { title: 'Tarifa del IRS', detail: 'La tarifa estándar por milla de trabajo en {{year}}.' },
    custom: { title: 'Tu tarifa', detail: 'Tú definiste la tarifa de {{year}}.' },
    default: {
      title: 'Sin confirmar',
      detail:
        'Worthmile no tiene la tarifa del IRS de {{year}}. Busca “tarifa estándar por milla” en irs.gov.',
    },
  },
  banner: {
    message: 'Tu deducción de {{year}} usa una tarifa predeterminada de {{rate}} por milla.',
    action: 'Confirma la tarifa de {{year}}',
  },
  form: {
    title: 'Tarifa de {{year}}',
    rate: 'Tarifa por milla',
    firstRate: 'Tarifa desde el 1 de enero',
    hasChange: 'Cambia durante el año',
    changedRate: 'Nueva tarifa',
    changeDate: 'Inicio de la nueva tarifa',
    effect: 'Se aplica a todos tus recorridos de trabajo de {{year}}, incluso a los ya registrados.',
    confirm: 'Confirmar tarifa',
    restore: 'Usar la tarifa del IRS',
    restored: '{{year}} ahora usa la tarifa del IRS',
    rateError: 'Escribe dólares por milla, como {{example}}.',
    dateError: 'Elige un día de {{year}} posterior al 1 de enero.',
  },
};
