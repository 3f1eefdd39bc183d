export const earnings = {
  picker: {
    label: 'Bağlı kazanç',
    none: 'Yok',
    hint: 'Yalnızca kayıt içindir. Para iki kez sayılmaz.',
    emptyHint: 'Bu saate yakın kayıtlı kazanç yok.',
  },
};
