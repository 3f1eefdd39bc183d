export const tracking = {
  modeLabel: 'Takip modu',
  categoryLabel: 'İş sürüşünün türü',
  start: 'Başlat',
  stop: 'Durdur',
  deduction: '{{amount}} vergi indirimi',
  driveSaved: 'Sürüş kaydedildi',
  driveDropped: 'Sürüş {{distance}} altında kaldığı için kaydedilmedi.',
  commandFailed: 'Takip güncellenemedi. Depolama alanını kontrol edip yeniden dene.',
  statusTitles: {
    loading: 'Takip',
    recording: 'Kayıtta',
    waiting: 'Takip açık',
    off: 'Takip kapalı',
    manualOnly: 'Manuel takip',
    noLocation: 'Takip yapılmıyor',
    noSignal: 'GPS sinyali yok',
    stopped: 'Takip durdu',
    cannotSave: 'Kaydedilemiyor',
  },
  statusDetails: {
    loading: 'Kontrol ediliyor…',
    waiting: 'Sürüş bekleniyor',
    off: 'Mesafe kaydedilmez',
    manualOnly: 'Çıkarken Başlat’a dokun',
    noLocation: 'Konumun gerekiyor',
    noSignal: 'Sinyal aranıyor',
    stopped: 'Telefon durdurdu',
    cannotSave: 'Depolama dolu',
  },
  banners: {
    cannotSave: { message: 'Yeni sürüşler kaydedilemiyor. Telefonunda yer aç.', action: 'Tekrar dene' },
    stopped: {
      message:
        'Telefonun konum göndermeyi bıraktı. Tekrarlarsa Worthmile için pil tasarrufunu kapat, tarih ve saati kontrol et.',
      action: 'Takibi yeniden başlat',
    },
    servicesOff: { message: 'Telefonun konumu kapalı, sürüşler kaydedilmiyor.', action: 'Konumu aç' },
    locationDenied: {
      message: 'Worthmile, uygulama kapalıyken de sürüşleri kaydetmek için konumuna ihtiyaç duyar.',
      action: 'Konuma izin ver',
    },
    approximate: { message: 'Yaklaşık konumla sürüşlerin ölçülemez.', action: 'Tam konumu aç' },
    whileUsing: {
      message: 'Konuma her zaman izin vermezsen uygulama kapalıyken takip durabilir.',
      action: 'Her zaman izin ver',
    },
    notificationsOff: {
      message: 'Sürüş türünü uygulamayı açmadan değiştir.',
      action: 'Bildirimleri aç',
    },
    interruption: {
      message: 'Takip kesildi ({{day}}, {{time}}). En az {{distance}} kaydedilmedi.',
      action: 'Eksik sürüşü ekle',
    },
  },
  service: { title: 'Takip açık', body: 'Worthmile sürüşlerini bu telefona kaydediyor.' },
  notification: {
    channel: 'İş sürüşleri',
    title: 'İş modu · {{category}}',
    body: 'Bundan sonraki yolun türünü seç.',
  },
  settings: {
    title: 'Takip',
    autoTracking: 'Otomatik takip',
    autoOn: 'Sürüşler kendiliğinden başlar ve biter',
    autoOff: 'Yalnızca başlattığın sürüşler kaydedilir',
    speedUnits: { mi: 'mil/sa', km: 'km/sa' },
    startSpeed: 'Başlama hızı ({{unit}})',
    startSpeedHint:
      'Sürüş, {{speed}} {{unit}} üzerinde bir dakika gidince başlar ve park ettiğin yerden sayılır.',
    stopDelay: 'Bekleme süresi (dakika)',
    stopDelayHint: 'Sürüş, {{minutes}} dakika durunca biter. Daha kısa molalar aynı sürüşte kalır.',
    manualNote:
      'Kendin başlattığın sürüş, Durdur’a dokunana ya da araç 2 saat hareketsiz kalana kadar sürer.',
    privacyNote: 'Rotalar telefonunda kalır ve 30 gün sonra silinir. Sürüşlerin ve toplamların saklanır.',
  },
};
