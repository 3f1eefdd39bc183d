export const dashboard = {
  thisWeek: 'Esta semana',
  noDrives: 'Aún no hay recorridos: empieza a manejar o toca Iniciar.',
  recentOffers: 'Ofertas recientes',
  allOffers: 'Ver todas',
  checkOffer: 'Evalúa una para ver si conviene',
  showMore_one: '{{count}} aviso más',
  showMore_other: '{{count}} avisos más',
  showFewer: 'Ver menos',
  odometerBanner: 'Falta la lectura del odómetro.',
  addReading: 'Agregar una lectura',
  readerBanner: 'Mira si conviene cada oferta.',
  restartReader: 'Reiniciarla',
};
