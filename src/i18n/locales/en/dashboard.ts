export const dashboard = {
  thisWeek: 'This week',
  noDrives: 'No drives yet — start driving or tap Start.',
  recentOffers: 'Recent offers',
  allOffers: 'See all',
  checkOffer: 'Check one to see if it’s worth taking',
  showMore_one: '{{count}} more notice',
  showMore_other: '{{count}} more notices',
  showFewer: 'Show fewer',
  odometerBanner: 'Your log has no odometer reading.',
  addReading: 'Add a reading',
  readerBanner: 'Get a verdict on every offer.',
  restartReader: 'Restart it',
};
