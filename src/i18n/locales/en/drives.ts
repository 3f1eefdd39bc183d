export const drives = {
  badges: { recording: 'Recording', locating: 'Locating…', edited: 'Edited', auto: 'Auto', manual: 'Manual' },
  noAddress: 'No address',
  inProgress: 'On the road',
};
