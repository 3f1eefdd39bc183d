export const drives = {
  badges: {
    recording: 'Grabando',
    locating: 'Ubicando…',
    edited: 'Editado',
    auto: 'Automático',
    manual: 'Manual',
  },
  noAddress: 'Sin dirección',
  inProgress: 'En camino',
};
