export const onboarding = {
  progress: 'Step {{step}} of {{stepCount}}',
  continue: 'Continue',
  welcome: {
    headline: 'Make every mile worth it',
    message: 'No account and no ads. Your records stay on your phone.',
    offersTitle: 'Judge offers in seconds',
    offersDetail: 'See what each one pays per mile and per hour.',
    milesTitle: 'Log every work mile',
    milesDetail: 'GPS builds your tax log while you drive.',
    profitTitle: 'Know your real profit',
    profitDetail: 'Earnings minus expenses, from a day to a year.',
    start: 'Get started',
    skipAll: 'Skip setup',
  },
  vehicle: {
    headline: 'What do you drive?',
    message: 'Enter the odometer once. Worthmile keeps it up to date for your tax log.',
    name: 'Vehicle name',
    odometer: 'Odometer now',
  },
  location: {
    headline: 'Record drives automatically',
    message:
      'Worthmile uses your location to detect and measure drives, even when the app is closed. When your phone asks, allow it all the time.',
    iosMessage:
      'Worthmile uses your location to detect and measure drives, even when the app is closed. Your phone asks next, and the choice is yours.',
    work: 'Drives count toward your deduction.',
    personal: 'Drives are logged but never deducted. Use it for errands.',
    off: 'Nothing is recorded.',
    startIn: 'Start in',
    startInHint: 'Switch any time on the Dashboard.',
    allow: 'Allow location',
  },
  notifications: {
    headline: 'Sort miles without opening the app',
    message: 'In Work mode, one quiet notification keeps three buttons within reach.',
    pickup: 'On the way to a rider or an order.',
    trip: 'With a rider or an order in the car.',
    otherBusiness: 'Between offers, or heading to a busy area.',
    allow: 'Allow notifications',
  },
  targets: {
    headline: 'What’s worth your time?',
    message: 'Set the least you’ll drive for. Every offer is judged against it.',
    finish: 'Finish setup',
  },
};
