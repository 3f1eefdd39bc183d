export const settings = {
  title: 'Ayarlar',
  sections: { mileage: 'Mil kaydı', display: 'Görünüm', data: 'Verilerin' },
  links: {
    TrackingSettings: { title: 'Takip', detail: 'Otomatik takip, hız ve durma süresi' },
    Vehicles: { title: 'Araçlar', detail: 'Araçların ve sayaçları' },
    DeductionRates: { title: 'Vergi indirimi oranları', detail: 'Her vergi yılının oranı' },
    OfferSettings: { title: 'Teklif ayarları', detail: 'Hedeflerin ve araç masrafı' },
    OfferReader: { title: 'Teklif okuma', detail: 'Kurulum, uygulamalar ve teklif kartı' },
    Privacy: { title: 'Gizlilik', detail: 'Telefonundan çıkanlar ve hata raporları' },
    Backup: { title: 'Yedekle ve geri yükle', detail: 'Yedek al veya yeni telefona taşı' },
    DeleteData: { title: 'Bütün verileri sil', detail: 'Her şeyi silip baştan başla' },
  },
  language: 'Dil',
  distanceUnit: 'Mesafe',
  kilometersHint: 'Vergi oranları ve PDF raporu mil olarak kalır.',
  theme: 'Tema',
  themes: { system: 'Sistem', light: 'Açık', dark: 'Koyu' },
  startup: {
    newerVersion: {
      title: 'Worthmile’ı güncelle',
      message:
        'Verilerini daha yeni bir sürüm kaydetmiş; bu sürüm onları okuyamıyor. Hiçbir şey değişmedi. Worthmile’ı silmeden uygulama mağazandan güncelle.',
    },
    failedMigration: {
      title: 'Kayıtların hazırlanamadı',
      message:
        'Telefonunda yer kalmamış olabilir. Hiçbir şey kaybolmadı. Biraz yer açıp tekrar dene. Worthmile’ı silme, yoksa kayıtların da silinir.',
    },
    unreadableSettings: {
      title: 'Ayarların okunamadı',
      message: 'Hiçbir şey değişmedi veya silinmedi. Tekrar dene. Sorun sürerse telefonunu yeniden başlat.',
    },
    invalidSettings: {
      title: 'Ayarların bozulmuş',
      message:
        'Sürüşlerin, tekliflerin, kazançların, giderlerin ve araçların güvende. Worthmile’ı açmak için bozuk ayarları sıfırla.',
    },
    reset: {
      action: 'Bozuk ayarları sıfırla',
      title: 'Bozuk ayarlar sıfırlansın mı?',
      message:
        'Bu ayarlar varsayılana döner, kayıtların kalır. Ardından takip modunu, teklif hedeflerini ve vergi indirimi oranlarını kontrol et.',
      confirm: 'Sıfırla',
    },
  },
  privacy: {
    headline: 'Kayıtların telefonunda kalır',
    message:
      'Worthmile’da hesap ve reklam yok; verilerin bulut yedeklerine de girmez. Telefonundan yalnızca şunlar çıkar:',
    addressTitle: 'Sürüşün başlangıç ve bitiş noktası',
    addressDetail:
      'Adresleri bulmak için uygulamanın diliyle birlikte servisimize gönderilir. Rota asla gönderilmez.',
    billingTitle: 'Satın almalar',
    billingDetail: 'Uygulama mağazan yürütür ve Premium olup olmadığını Worthmile’a bildirir.',
    flagTitle: 'Erken erişim kontrolü',
    flagDetail: 'Worthmile, Premium ücretsiz mi diye küçük bir dosya indirir. Verilerini göndermez.',
    filesTitle: 'Paylaştığın dosyalar',
    filesDetail: 'Rapor veya yedek yalnızca senin gönderdiğin yere gider.',
    ipAddressNote: 'Her internet bağlantısında olduğu gibi, yanıt veren servis IP adresini görür.',
    crashTitle: 'Hata raporlarına izin ver',
    crashDetail: 'Bu sürüm rapor göndermez. Sonraki bir sürüm gönderirse bu ayara uyar.',
  },
};
