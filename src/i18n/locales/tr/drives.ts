export const drives = {
  badges: {
    recording: 'Kaydediliyor',
    locating: 'Aranıyor…',
    edited: 'Düzenlendi',
    auto: 'Otomatik',
    manual: 'Elle',
  },
  noAddress: 'Adres yok',
  inProgress: 'Yolda',
};
