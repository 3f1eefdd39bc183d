export const tracking = {
  modeLabel: 'Modo de registro',
  categoryLabel: 'Tipo de millas de trabajo',
  start: 'Iniciar',
  stop: 'Detener',
  deduction: '{{amount}} de deducción',
  driveSaved: 'Recorrido guardado',
  driveDropped: 'El recorrido fue de menos de {{distance}} y no se guardó.',
  commandFailed: 'No se pudo actualizar el registro. Revisa tu almacenamiento e inténtalo de nuevo.',
  statusTitles: {
    loading: 'Registro',
    recording: 'Grabando',
    waiting: 'Registro activo',
    off: 'Registro apagado',
    manualOnly: 'Registro manual',
    noLocation: 'Sin registro',
    noSignal: 'Sin señal GPS',
    stopped: 'Registro detenido',
    cannotSave: 'Error al guardar',
  },
  statusDetails: {
    loading: 'Comprobando…',
    waiting: 'Listo para salir',
    off: 'No se cuentan millas',
    manualOnly: 'Toca Iniciar al salir',
    noLocation: 'Falta tu ubicación',
    noSignal: 'Buscando señal',
    stopped: 'Lo detuvo el teléfono',
    cannotSave: 'Falta espacio',
  },
  banners: {
    cannotSave: {
      message: 'Las millas nuevas no se están guardando. Libera espacio en el teléfono.',
      action: 'Reintentar',
    },
    stopped: {
      message:
        'Tu teléfono dejó de enviar la ubicación. Si se repite, quita el ahorro de batería para Worthmile y revisa la fecha y la hora.',
      action: 'Reiniciar el registro',
    },
    servicesOff: {
      message: 'La ubicación del teléfono está apagada y no se registran recorridos.',
      action: 'Activar la ubicación',
    },
    locationDenied: {
      message: 'Worthmile necesita tu ubicación para registrar recorridos, incluso con la app cerrada.',
      action: 'Permitir la ubicación',
    },
    approximate: {
      message: 'La ubicación aproximada no sirve para medir tus recorridos.',
      action: 'Activar la ubicación precisa',
    },
    whileUsing: {
      message: 'El registro puede detenerse al cerrar la app si no permites la ubicación todo el tiempo.',
      action: 'Permitir todo el tiempo',
    },
    notificationsOff: {
      message: 'Cambia entre Recogida y Viaje sin abrir la app.',
      action: 'Activar las notificaciones',
    },
    interruption: {
      message: 'El registro se interrumpió ({{day}}, {{time}}). Faltan al menos {{distance}}.',
      action: 'Agregar el recorrido',
    },
  },
  service: { title: 'Registro activo', body: 'Worthmile registra tus recorridos en este teléfono.' },
  notification: {
    channel: 'Millas de trabajo',
    title: 'Modo Trabajo · {{category}}',
    body: 'Elige cómo cuentan tus próximas millas.',
  },
  settings: {
    title: 'Registro de recorridos',
    autoTracking: 'Registro automático',
    autoOn: 'Los recorridos empiezan y terminan solos',
    autoOff: 'Solo se registran los que tú inicias',
    speedUnits: { mi: 'mph', km: 'km/h' },
    startSpeed: 'Velocidad de inicio ({{unit}})',
    startSpeedHint:
      'Un recorrido empieza tras un minuto a más de {{speed}} {{unit}} y cuenta desde donde te estacionaste.',
    stopDelay: 'Espera para terminar (minutos)',
    stopDelayHint:
      'Un recorrido termina tras {{minutes}} minutos sin moverte. Las paradas más cortas no lo cortan.',
    manualNote: 'Un recorrido que inicias tú sigue hasta que tocas Detener o pasas 2 horas sin moverte.',
    privacyNote:
      'Las rutas se quedan en tu teléfono y se borran a los 30 días. Tus recorridos y totales se conservan.',
  },
};
