export const reader = {
  title: 'Lectura de ofertas',
  states: {
    unsupported: {
      title: 'Evalúa una oferta en segundos',
      detail: 'iOS no permite leer otras apps, así que escríbela tú.',
    },
    off: { title: 'La lectura está desactivada', detail: 'Actívala para evaluar cada oferta' },
    disconnected: {
      title: 'La lectura se detuvo',
      detail: 'Android la desconectó. Reiníciala en los ajustes.',
    },
    paused: { title: 'La lectura está en pausa', detail: 'Activa al menos una app' },
    locked: { title: 'La tarjeta flotante es Premium', detail: 'Tus ofertas se siguen leyendo y guardando' },
    on: { title: 'La lectura está activada', detail: 'Esperando tu primera oferta' },
  },
  steps: {
    consent: 'Revisa qué lee Worthmile y acepta.',
    find: 'En los ajustes de accesibilidad, busca Worthmile entre las apps descargadas o instaladas.',
    enable: 'Actívala y vuelve aquí.',
    restart: 'Desactívala y vuelve a activarla.',
  },
  setUp: 'Configurar la lectura',
  openSettings: 'Abrir ajustes de accesibilidad',
  restrictedSettings:
    '¿El interruptor está gris? Abre la información de la app Worthmile, toca ⋮ y elige Permitir configuración restringida.',
  seePremium: 'Ver Premium',
  showTestOverlay: 'Ver una tarjeta de prueba',
  overlayHint:
    'Arrastra la tarjeta hacia arriba o abajo para moverla. Se oculta a los 12 segundos o al tocarla.',
  platformsTitle: 'Apps que se leen',
  lastRead: 'Última lectura: {{time}}',
  neverRead: 'Aún sin ofertas leídas',
  limits:
    'Uber puede ocultar sus ofertas en Android 14 y posteriores. Los términos de algunas apps restringen herramientas como esta.',
  consent: {
    headline: 'Mira si conviene antes de aceptar',
    message:
      'Worthmile usa el servicio de accesibilidad de Android para leer la pantalla de las apps que elijas, incluso con Worthmile cerrada.',
    dataTitle: 'Guarda tres números',
    dataDetail: 'Pago, distancia y tiempo, con la app y la hora de llegada. El resto se descarta.',
    controlTitle: 'Nunca actúa por ti',
    controlDetail: 'No puede aceptar, rechazar ni cambiar ajustes.',
    privacyTitle: 'Se queda en tu teléfono',
    privacyDetail: 'No se comparte nada. Desactívala cuando quieras en los ajustes.',
    agree: 'Aceptar y abrir ajustes',
  },
};
