export const deduction = {
  title: 'Deduction rates',
  currentRate: 'Today’s rate per work mile',
  example: '{{miles}} work miles deduct {{amount}}.',
  taxYears: 'Tax years',
  rule: 'Each drive uses the rate for the day it started. Personal miles never count.',
  showEarlierYear: 'Show an earlier year',
  dayPattern: 'MMM D',
  sources: {
    irs: { title: 'IRS rate', detail: 'The standard mileage rate for business driving in {{year}}.' },
    custom: { title: 'Your rate', detail: 'You set the rate for {{year}}.' },
    default: {
      title: 'Not confirmed',
      detail:
        'Worthmile doesn’t have the IRS rate for {{year}}. Look up “standard mileage rates” at irs.gov.',
    },
  },
  banner: {
    message: 'Your {{year}} deduction uses a default of {{rate}} a mile.',
    action: 'Confirm the {{year}} rate',
  },
  form: {
    title: '{{year}} rate',
    rate: 'Rate per mile',
    firstRate: 'Rate from January 1',
    hasChange: 'Rate changes mid-year',
    changedRate: 'New rate',
    changeDate: 'New rate starts',
    effect: 'Applies to all your work drives in {{year}}, including those already recorded.',
    confirm: 'Confirm rate',
    restore: 'Use the IRS rate',
    restored: '{{year}} now uses the IRS rate',
    rateError: 'Enter dollars per mile, like {{example}}.',
    dateError: 'Pick a day in {{year}} after January 1.',
  },
};
