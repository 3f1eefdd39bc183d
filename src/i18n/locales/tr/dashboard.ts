export const dashboard = {
  thisWeek: 'Bu hafta',
  noDrives: 'Henüz sürüş yok. Yola çık veya Başlat’a dokun.',
  recentOffers: 'Son teklifler',
  allOffers: 'Tümünü gör',
  checkOffer: 'Değip değmediğini görmek için bir teklif hesapla',
  showMore_one: '{{count}} uyarı daha',
  showMore_other: '{{count}} uyarı daha',
  showFewer: 'Daha az göster',
  odometerBanner: 'Mil kaydında sayaç değeri yok.',
  addReading: 'Sayaç değeri ekle',
  readerBanner: 'Her teklifin sonucunu anında gör.',
  restartReader: 'Yeniden başlat',
};
