export const reader = {
  title: 'Teklif okuma',
  states: {
    unsupported: {
      title: 'Teklifi saniyeler içinde tart',
      detail: 'iOS başka uygulamaları okumaya izin vermez; rakamları sen gir.',
    },
    off: { title: 'Teklif okuma kapalı', detail: 'Her teklifte sonucu görmek için aç' },
    disconnected: {
      title: 'Teklif okuma durdu',
      detail: 'Android bağlantıyı kesti. Ayarlardan yeniden başlat.',
    },
    paused: { title: 'Teklif okuma duraklatıldı', detail: 'En az bir uygulamayı aç' },
    locked: { title: 'Teklif kartı Premium gerektirir', detail: 'Tekliflerin yine de okunup kaydediliyor' },
    on: { title: 'Teklif okuma açık', detail: 'İlk teklifin bekleniyor' },
  },
  steps: {
    consent: 'Worthmile’ın neleri okuduğunu incele ve onayla.',
    find: 'Erişilebilirlik ayarlarında, indirilen veya yüklü uygulamalar arasında Worthmile’ı bul.',
    enable: 'Aç ve buraya geri dön.',
    restart: 'Kapat, sonra yeniden aç.',
  },
  setUp: 'Teklif okumayı kur',
  openSettings: 'Erişilebilirlik ayarlarını aç',
  restrictedSettings:
    'Anahtar gri mi? Worthmile’ın Uygulama bilgisi sayfasında ⋮ simgesine dokun ve Kısıtlanmış ayarlara izin ver’i seç.',
  seePremium: 'Premium’u gör',
  showTestOverlay: 'Deneme kartını göster',
  overlayHint: 'Kartı yukarı veya aşağı sürükleyerek taşı. 12 saniye sonra ya da dokununca kapanır.',
  platformsTitle: 'Okunacak uygulamalar',
  lastRead: 'Son okuma: {{time}}',
  neverRead: 'Henüz teklif okunmadı',
  limits:
    'Uber, Android 14 ve sonrasında tekliflerini gizleyebilir. Bazı uygulamaların koşulları bu tür araçları kısıtlar.',
  consent: {
    headline: 'Kabul etmeden önce değip değmediğini gör',
    message:
      'Worthmile, kapalıyken bile seçtiğin uygulamaların ekranını okumak için Android’in erişilebilirlik hizmetini kullanır.',
    dataTitle: 'Yalnızca üç rakamı saklar',
    dataDetail: 'Ödeme, mesafe ve süre; bir de uygulama ve geliş saati. Gerisi silinir.',
    controlTitle: 'Senin yerine dokunmaz',
    controlDetail: 'Kabul edemez, reddedemez, ayar değiştiremez.',
    privacyTitle: 'Telefonunda kalır',
    privacyDetail: 'Hiçbir şey paylaşılmaz. İstediğin an sistem ayarlarından kapat.',
    agree: 'Onayla ve ayarları aç',
  },
};
