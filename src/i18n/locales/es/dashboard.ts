export const dashboard = {
  thisWeek: 'Esta semana',
  noDrives: 'Aún no hay recorridos: empieza a manejar o toca Iniciar.',
  addEarnings: 'Nuevo ingreso',
  addExpense: 'Nuevo gasto',
  recentOffers: 'Ofertas recientes',
  allOffers: 'Ver todas las ofertas',
  checkOffer: 'Evalúa una para ver si conviene',
  showMore_one: '{{count}} aviso más',
  showMore_other: '{{count}} avisos más',
  showFewer: 'Ver menos',
  odometerBanner: {
    message: 'Tu registro de millas aún no tiene lectura del odómetro.',
    action: 'Agregar una lectura',
  },
  readerBanner: { message: 'Mira si conviene cada oferta en cuanto llega.' },
};
