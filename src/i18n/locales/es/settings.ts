export const settings = {
  title: 'Ajustes',
  sections: { mileage: 'Millaje', display: 'Apariencia', data: 'Tus datos' },
  links: {
    TrackingSettings: { title: 'Registro de recorridos', detail: 'Registro automático, inicio y parada' },
    Vehicles: { title: 'Vehículos', detail: 'Tus autos y sus odómetros' },
    DeductionRates: { title: 'Tarifas de deducción', detail: 'La tarifa de cada año fiscal' },
    OfferSettings: { title: 'Ajustes de ofertas', detail: 'Tus metas y el costo del auto' },
    OfferReader: { title: 'Lectura de ofertas', detail: 'Activación, apps y tarjeta flotante' },
    Privacy: { title: 'Privacidad', detail: 'Qué sale de tu teléfono e informes de fallas' },
    Backup: { title: 'Exportar y restaurar', detail: 'Guarda una copia o cambia de teléfono' },
    DeleteData: { title: 'Eliminar todos los datos', detail: 'Borra todo y empieza de nuevo' },
  },
  language: 'Idioma',
  distanceUnit: 'Distancia',
  kilometersHint: 'Las tarifas fiscales y el informe PDF siguen en millas.',
  theme: 'Tema',
  themes: { system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
  startup: {
    newerVersion: {
      title: 'Actualiza Worthmile',
      message:
        'Una versión más reciente guardó tus datos y esta no puede leerlos. No se cambió nada. Actualiza Worthmile en tu tienda de apps, sin desinstalarla.',
    },
    failedMigration: {
      title: 'No se pudieron preparar tus registros',
      message:
        'Puede que tu teléfono no tenga espacio. No se perdió nada. Libera espacio e inténtalo de nuevo. No desinstales Worthmile, porque se borrarían tus registros.',
    },
    unreadableSettings: {
      title: 'No se pudieron leer tus ajustes',
      message: 'No se cambió ni se eliminó nada. Inténtalo de nuevo. Si sigue pasando, reinicia el teléfono.',
    },
    invalidSettings: {
      title: 'Tus ajustes están dañados',
      message:
        'Tus recorridos, ofertas, ingresos, gastos y vehículos están a salvo. Restablece los ajustes dañados para abrir Worthmile.',
    },
    reset: {
      action: 'Restablecer ajustes dañados',
      title: '¿Restablecer los ajustes dañados?',
      message:
        'Vuelven a sus valores iniciales y tus registros se conservan. Después, revisa el modo de registro, tus metas de ofertas y las tarifas de deducción.',
      confirm: 'Restablecer',
    },
  },
  privacy: {
    headline: 'Tus registros se quedan en tu teléfono',
    message:
      'Worthmile no tiene cuentas ni anuncios, y tus datos no van a las copias en la nube. Solo esto sale de tu teléfono:',
    addressTitle: 'El inicio y el final de un recorrido',
    addressDetail:
      'Se envían a nuestro servicio, con el idioma de la app, para obtener las direcciones. La ruta nunca se envía.',
    billingTitle: 'Compras',
    billingDetail: 'Las gestiona tu tienda de apps, que le indica a Worthmile si tienes Premium.',
    flagTitle: 'Una consulta de acceso anticipado',
    flagDetail: 'Worthmile descarga un archivo pequeño para ver si Premium es gratis. No envía tus datos.',
    filesTitle: 'Archivos que compartes',
    filesDetail: 'Un informe o una copia solo va adonde tú lo envíes.',
    ipAddressNote: 'Como en cualquier conexión a internet, el servicio que responde ve tu dirección IP.',
    crashTitle: 'Permitir informes de fallas',
    crashDetail: 'Esta versión no envía ninguno. Si otra lo hace, respetará este ajuste.',
  },
};
