export const reader = {
  title: 'Offer reading',
  states: {
    unsupported: {
      title: 'Judge an offer in seconds',
      detail: 'iOS doesn’t let apps read other apps, so type it in.',
    },
    off: { title: 'Offer reading is off', detail: 'Set it up to see a verdict on each offer' },
    disconnected: {
      title: 'Offer reading has stopped',
      detail: 'Android disconnected it. Restart it in settings.',
    },
    paused: { title: 'Offer reading is paused', detail: 'Turn on at least one gig app' },
    locked: { title: 'The overlay needs Premium', detail: 'Your offers are still read and logged' },
    on: { title: 'Offer reading is on', detail: 'Waiting for your first offer' },
  },
  steps: {
    consent: 'Review what Worthmile reads, and agree.',
    find: 'In accessibility settings, find Worthmile under downloaded or installed apps.',
    enable: 'Turn it on, then come back here.',
    restart: 'Turn it off, then on again.',
  },
  setUp: 'Set up offer reading',
  openSettings: 'Open accessibility settings',
  restrictedSettings:
    'Switch grayed out? Open Worthmile’s App info, tap ⋮ and choose Allow restricted settings.',
  seePremium: 'See Premium',
  showTestOverlay: 'Show a test overlay',
  overlayHint: 'Drag the overlay up or down to move it. It hides after 12 seconds, or when you tap it.',
  platformsTitle: 'Gig apps to read',
  lastRead: 'Last offer read: {{time}}',
  neverRead: 'No offer read yet',
  limits:
    'Uber may hide its offers on Android 14 and later. Some gig apps’ terms restrict tools like this one.',
  consent: {
    headline: 'Know if it’s worth it before you tap',
    message:
      'Worthmile uses Android’s accessibility service to read the screen of the gig apps you choose, even while Worthmile is closed.',
    dataTitle: 'Keeps three numbers',
    dataDetail: 'Payout, distance and time, with the app and when it came in. The rest is discarded.',
    controlTitle: 'Never taps for you',
    controlDetail: 'It can’t accept, decline or change settings.',
    privacyTitle: 'Stays on your phone',
    privacyDetail: 'Nothing is shared. Turn it off in system settings at any time.',
    agree: 'Agree and open settings',
  },
};
