export const backup = {
  reminder: 'Hay más de 30 días de registros que solo existen en este teléfono.',
  export: {
    title: 'Exportar una copia',
    last: 'Última exportación',
    never: 'Nunca',
    message:
      'Tus datos solo están en este teléfono, así que la exportación es tu único respaldo. Guarda el archivo en un lugar seguro.',
    contents:
      'El archivo JSON contiene todos tus registros y ajustes, incluidas las direcciones. No incluye los puntos GPS ni tu suscripción.',
  },
  restore: {
    title: 'Restaurar una copia',
    message:
      'Reemplaza todo lo que hay en Worthmile. Verás qué contiene el archivo antes de que cambie algo.',
    pick: 'Elegir un archivo',
    confirmTitle: '¿Reemplazar todos los datos con esta copia?',
    confirmMessage:
      'Exportada el {{date}}\n\n{{counts}}\n\nSe reemplazará todo lo que hay ahora en Worthmile, incluido un recorrido en curso.',
    confirm: 'Reemplazar',
    done: 'Copia restaurada',
    failed: 'No se pudo restaurar la copia y tus datos no cambiaron. Libera espacio e inténtalo de nuevo.',
  },
  tables: {
    vehicles: 'Vehículos',
    odometerReadings: 'Lecturas del odómetro',
    offers: 'Ofertas',
    earnings: 'Ingresos',
    expenses: 'Gastos',
    drives: 'Recorridos',
  },
  problems: {
    oversized:
      'El archivo supera los {{megabytes}} MB y es demasiado grande. Revisa que sea una copia de Worthmile.',
    unreadable: 'No se pudo abrir el archivo. Guárdalo en este teléfono y elígelo de nuevo.',
    foreign: 'Este archivo no es una copia de Worthmile. Elige uno cuyo nombre empiece con Worthmile-backup.',
    truncated: 'La copia está incompleta o dañada. Vuelve a copiarla o descargarla.',
    newerVersion:
      'La copia es de una versión más reciente de Worthmile. Actualiza la app e inténtalo de nuevo.',
    damaged: 'La copia tiene un valor faltante o no válido ({{path}}). Elige una que no se haya editado.',
  },
  delete: {
    title: 'Eliminar todos los datos',
    headline: 'Empieza desde cero',
    message:
      'No hay copia en ningún servidor: lo que elimines se pierde para siempre si no lo exportas antes.',
    recordsTitle: 'Se borra todo',
    recordsDetail: 'Recorridos, ofertas, ingresos, gastos, vehículos, ajustes e informes.',
    stopTitle: 'El registro y la lectura se detienen',
    stopDetail: 'Worthmile vuelve a la configuración inicial.',
    subscriptionTitle: 'La suscripción no se cancela',
    subscriptionDetail: 'Para dejar de pagar, cancélala en tu tienda de apps.',
    exportFirst: 'Exportar una copia antes',
    confirmTitle: '¿Eliminar todos los datos?',
    confirmMessage: 'No se puede deshacer y no cancela tu suscripción.',
  },
};
