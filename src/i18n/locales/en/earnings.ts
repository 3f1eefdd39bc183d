export const earnings = {
  picker: {
    label: 'Linked earnings',
    none: 'None',
    hint: 'For your records. Linking never counts the money twice.',
    emptyHint: 'No earnings are logged around this time.',
  },
};
