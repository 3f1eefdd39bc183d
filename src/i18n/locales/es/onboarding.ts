export const onboarding = {
  progress: 'Paso {{step}} de {{stepCount}}',
  continue: 'Continuar',
  welcome: {
    headline: 'Haz que cada milla valga',
    message: 'Sin cuenta y sin anuncios. Tus registros se quedan en tu teléfono.',
    offersTitle: 'Evalúa ofertas en segundos',
    offersDetail: 'Mira cuánto pagan por milla y por hora.',
    milesTitle: 'Registra cada milla de trabajo',
    milesDetail: 'El GPS arma tu registro fiscal mientras manejas.',
    profitTitle: 'Conoce tu ganancia real',
    profitDetail: 'Ingresos menos gastos, del día o del año.',
    start: 'Empezar',
    skipAll: 'Omitir la configuración',
  },
  vehicle: {
    headline: '¿Qué manejas?',
    message: 'Escribe el odómetro una vez. Worthmile lo mantiene al día para tu registro fiscal.',
    name: 'Nombre del vehículo',
    odometer: 'Odómetro actual',
  },
  location: {
    headline: 'Tus recorridos se registran solos',
    message:
      'Worthmile usa tu ubicación para detectar y medir recorridos, incluso con la app cerrada. Cuando el teléfono pregunte, permítela siempre.',
    iosMessage:
      'Worthmile usa tu ubicación para detectar y medir recorridos, incluso con la app cerrada. El teléfono te preguntará y tú decides.',
    work: 'Los recorridos cuentan para tu deducción.',
    personal: 'Se registran, pero no se deducen. Úsalo para mandados.',
    off: 'No se registra nada.',
    startIn: 'Empezar en',
    startInHint: 'Cámbialo cuando quieras en Inicio.',
    allow: 'Permitir la ubicación',
  },
  notifications: {
    headline: 'Clasifica millas sin abrir la app',
    message: 'En modo Trabajo, una notificación silenciosa te deja tres botones a la mano.',
    pickup: 'De camino al pasajero o al pedido.',
    trip: 'Con el pasajero o el pedido en el auto.',
    otherBusiness: 'Entre ofertas o rumbo a una zona con demanda.',
    allow: 'Permitir notificaciones',
  },
  targets: {
    headline: '¿Qué te conviene?',
    message: 'Define el pago mínimo que aceptas. Cada oferta se compara con él.',
    finish: 'Terminar',
  },
};
