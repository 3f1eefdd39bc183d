export const tracking = {
  modeLabel: 'Tracking mode',
  categoryLabel: 'Type of work miles',
  start: 'Start',
  stop: 'Stop',
  deduction: '{{amount}} deduction',
  driveSaved: 'Drive saved',
  driveDropped: 'That drive was under {{distance}}, so it wasn’t saved.',
  commandFailed: 'Couldn’t update tracking. Check your storage and try again.',
  statusTitles: {
    loading: 'Tracking',
    recording: 'Recording',
    waiting: 'Tracking is on',
    off: 'Tracking is off',
    manualOnly: 'Auto-tracking is off',
    noLocation: 'Not tracking',
    noSignal: 'No GPS signal',
    stopped: 'Tracking stopped',
    cannotSave: 'Can’t save drives',
  },
  statusDetails: {
    loading: 'Checking…',
    waiting: 'Waiting for you to drive',
    off: 'No miles are recorded',
    manualOnly: 'Tap Start when you drive',
    noLocation: 'Needs your location',
    noSignal: 'Still searching',
    stopped: 'Your phone stopped it',
    cannotSave: 'Storage is full',
  },
  banners: {
    cannotSave: {
      message: 'New miles aren’t being saved. Free up some storage on this phone.',
      action: 'Try again',
    },
    stopped: {
      message:
        'Your phone stopped sending locations. If it keeps happening, turn off battery saving for Worthmile and check the date and time.',
      action: 'Restart tracking',
    },
    servicesOff: {
      message: 'Location is off on this phone, so drives aren’t recorded.',
      action: 'Turn on location',
    },
    locationDenied: {
      message: 'Worthmile needs your location to record drives, even when the app is closed.',
      action: 'Allow location',
    },
    approximate: {
      message: 'Approximate location can’t measure your drives.',
      action: 'Turn on precise location',
    },
    whileUsing: {
      message: 'Tracking can stop when the app is closed, unless location is allowed all the time.',
      action: 'Allow all the time',
    },
    notificationsOff: {
      message: 'Switch between Pickup and Trip without opening the app.',
      action: 'Turn on notifications',
    },
    interruption: {
      message: 'Tracking was interrupted ({{day}}, {{time}}). At least {{distance}} wasn’t recorded.',
      action: 'Add the missing drive',
    },
  },
  service: { title: 'Tracking is on', body: 'Worthmile records your drives on this phone.' },
  notification: {
    channel: 'Work miles',
    title: 'Work mode · {{category}}',
    body: 'Choose what your next miles count as.',
  },
  settings: {
    title: 'Tracking',
    autoTracking: 'Auto-tracking',
    autoOn: 'Drives start and end by themselves',
    autoOff: 'Only drives you start are recorded',
    speedUnits: { mi: 'mph', km: 'km/h' },
    startSpeed: 'Start speed ({{unit}})',
    startSpeedHint:
      'A drive starts after a minute above {{speed}} {{unit}}, and counts from where you parked.',
    stopDelay: 'Stop delay (minutes)',
    stopDelayHint: 'A drive ends after {{minutes}} minutes parked. Shorter stops stay in the same drive.',
    manualNote:
      'A drive you start yourself runs until you tap Stop, or until you’ve been parked for 2 hours.',
    privacyNote: 'Routes stay on your phone and are deleted after 30 days. Your drives and totals are kept.',
  },
};
