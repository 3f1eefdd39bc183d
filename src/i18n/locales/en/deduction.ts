export const deduction = {
  banner: {
    message: 'Your {{year}} deduction uses a default of {{rate}} a mile.',
    action: 'Confirm the {{year}} rate',
  },
};
