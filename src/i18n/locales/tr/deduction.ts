export const deduction = {
  banner: {
    message: '{{year}} vergi indirimin için varsayılan oran kullanılıyor: mil başına {{rate}}.',
    action: '{{year}} oranını onayla',
  },
};
