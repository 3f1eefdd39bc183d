export const dashboard = {
  thisWeek: 'Bu hafta',
  noDrives: 'Henüz sürüş yok. Yola çık veya Başlat’a dokun.',
  addEarnings: 'Kazanç ekle',
  addExpense: 'Gider ekle',
  recentOffers: 'Son teklifler',
  allOffers: 'Bütün teklifleri gör',
  checkOffer: 'Değip değmediğini görmek için bir teklif hesapla',
  showMore_one: '{{count}} uyarı daha',
  showMore_other: '{{count}} uyarı daha',
  showFewer: 'Daha az göster',
  odometerBanner: { message: 'Mil kaydında henüz sayaç değeri yok.', action: 'Sayaç değeri ekle' },
  readerBanner: { message: 'Her teklifin sonucunu geldiği anda gör.' },
};
