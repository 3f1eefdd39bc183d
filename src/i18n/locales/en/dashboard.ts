export const dashboard = {
  thisWeek: 'This week',
  noDrives: 'No drives yet — start driving or tap Start.',
  addEarnings: 'Add earnings',
  addExpense: 'Add expense',
  recentOffers: 'Recent offers',
  allOffers: 'See all offers',
  checkOffer: 'Check one to see if it’s worth taking',
  showMore_one: '{{count}} more notice',
  showMore_other: '{{count}} more notices',
  showFewer: 'Show fewer',
  odometerBanner: { message: 'Your mileage log has no odometer reading yet.', action: 'Add a reading' },
  readerBanner: { message: 'See a verdict on each offer as it comes in.' },
};
