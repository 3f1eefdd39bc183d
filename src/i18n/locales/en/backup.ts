export const backup = {
  reminder: 'Over 30 days of records exist only on this phone.',
  export: {
    title: 'Export a backup',
    last: 'Last export',
    never: 'Never',
    message:
      'Your data is only on this phone, so an export is your only backup. Keep the file somewhere safe.',
    contents:
      'The JSON file holds every record and setting, including drive addresses. It leaves out GPS points and your subscription.',
  },
  restore: {
    title: 'Restore a backup',
    message: 'This replaces everything in Worthmile. You’ll see what the file holds before anything changes.',
    pick: 'Choose a backup file',
    confirmTitle: 'Replace all data with this backup?',
    confirmMessage:
      'Exported {{date}}\n\n{{counts}}\n\nEverything now in Worthmile will be replaced, including a drive in progress.',
    confirm: 'Replace',
    done: 'Backup restored',
    failed: 'Couldn’t restore the backup, and your data is unchanged. Free up some storage and try again.',
  },
  tables: {
    vehicles: 'Vehicles',
    odometerReadings: 'Odometer readings',
    offers: 'Offers',
    earnings: 'Earnings',
    expenses: 'Expenses',
    drives: 'Drives',
  },
  problems: {
    oversized:
      'This file is over {{megabytes}} MB, which is too large to restore. Check that you chose a Worthmile backup.',
    unreadable: 'Couldn’t open this file. Save it to this phone and choose it again.',
    foreign: 'This file isn’t a Worthmile backup. Choose a file whose name starts with Worthmile-backup.',
    truncated: 'This backup is cut off or garbled. Copy or download it again.',
    newerVersion: 'This backup is from a newer version of Worthmile. Update the app and try again.',
    damaged: 'This backup has a missing or invalid value ({{path}}). Choose a copy that hasn’t been edited.',
  },
  delete: {
    title: 'Delete all data',
    headline: 'Start over from scratch',
    message: 'There is no copy on a server, so deleted data is gone for good unless you export it first.',
    recordsTitle: 'Everything is erased',
    recordsDetail: 'Drives, offers, earnings, expenses, vehicles, settings and reports.',
    stopTitle: 'Tracking and offer reading stop',
    stopDetail: 'Worthmile goes back to its first-run setup.',
    subscriptionTitle: 'A subscription isn’t canceled',
    subscriptionDetail: 'To stop paying, cancel it in your app store.',
    exportFirst: 'Export a backup first',
    confirmTitle: 'Delete all data?',
    confirmMessage: 'This can’t be undone, and it doesn’t cancel a subscription.',
  },
};
