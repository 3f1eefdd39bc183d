export const settings = {
  title: 'Settings',
  sections: { mileage: 'Mileage', display: 'Display', data: 'Your data' },
  links: {
    TrackingSettings: { title: 'Tracking', detail: 'Auto-tracking, start speed and stop delay' },
    Vehicles: { title: 'Vehicles', detail: 'Your cars and their odometers' },
    DeductionRates: { title: 'Deduction rates', detail: 'The rate for each tax year' },
    OfferSettings: { title: 'Offer settings', detail: 'Your targets and car cost' },
    OfferReader: { title: 'Offer reading', detail: 'Setup, gig apps and the overlay' },
    Privacy: { title: 'Privacy', detail: 'What leaves your phone, and crash reports' },
    Backup: { title: 'Export and restore', detail: 'Keep a backup or move to a new phone' },
    DeleteData: { title: 'Delete all data', detail: 'Erase everything and start over' },
  },
  language: 'Language',
  distanceUnit: 'Distance',
  kilometersHint: 'Tax rates and the PDF report stay in miles.',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  startup: {
    newerVersion: {
      title: 'Update Worthmile',
      message:
        'A newer version saved your data, and this one can’t read it. Nothing was changed. Update Worthmile in your app store, without uninstalling it.',
    },
    failedMigration: {
      title: 'Couldn’t prepare your records',
      message:
        'Your phone may be out of storage. Nothing was lost. Free up some space and try again. Don’t uninstall Worthmile, because that erases your records.',
    },
    unreadableSettings: {
      title: 'Couldn’t read your settings',
      message: 'Nothing was changed or deleted. Try again. If this keeps happening, restart your phone.',
    },
    invalidSettings: {
      title: 'Your settings are damaged',
      message:
        'Your drives, offers, earnings, expenses and vehicles are safe. Reset the damaged settings to open Worthmile.',
    },
    reset: {
      action: 'Reset damaged settings',
      title: 'Reset the damaged settings?',
      message:
        'They go back to their defaults, and your records stay. Afterward, check your tracking mode, offer targets and deduction rates.',
      confirm: 'Reset',
    },
  },
  privacy: {
    headline: 'Your records stay on your phone',
    message:
      'Worthmile has no account and no ads, and your data is left out of cloud backups. Only these leave your phone:',
    addressTitle: 'A drive’s start and end point',
    addressDetail:
      'Sent to our lookup service, with the app’s language, to get street addresses. The route is never sent.',
    billingTitle: 'Purchases',
    billingDetail: 'Your app store handles them and tells Worthmile if you have Premium.',
    flagTitle: 'An early-access check',
    flagDetail: 'Worthmile downloads one small file to see if Premium is free. It sends none of your data.',
    filesTitle: 'Files you share',
    filesDetail: 'A report or backup goes only where you send it.',
    ipAddressNote: 'As with any internet request, the service that answers sees your IP address.',
    crashTitle: 'Allow crash reports',
    crashDetail: 'This version sends none. If a later one does, it follows this switch.',
  },
};
