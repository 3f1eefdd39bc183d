export const onboarding = {
  progress: 'Adım {{step}}/{{stepCount}}',
  continue: 'Devam et',
  welcome: {
    headline: 'Her milin karşılığını al',
    message: 'Hesap yok, reklam yok. Kayıtların telefonunda kalır.',
    offersTitle: 'Teklifleri saniyeler içinde tart',
    offersDetail: 'Mil ve saat başına ne ödediğini gör.',
    milesTitle: 'Her iş milini kaydet',
    milesDetail: 'Sen sürerken GPS vergi dökümünü hazırlar.',
    profitTitle: 'Gerçek kârını bil',
    profitDetail: 'Gün, hafta, ay ve yıl için kazanç eksi gider.',
    start: 'Başla',
    skipAll: 'Kurulumu atla',
  },
  vehicle: {
    headline: 'Hangi aracı kullanıyorsun?',
    message: 'Sayacı bir kez gir. Worthmile vergi dökümün için onu güncel tutar.',
    name: 'Araç adı',
    odometer: 'Şu anki sayaç',
  },
  location: {
    headline: 'Sürüşleri otomatik kaydet',
    message:
      'Worthmile, uygulama kapalıyken bile sürüşleri algılayıp ölçmek için konumunu kullanır. Telefon sorduğunda her zaman izin ver.',
    iosMessage:
      'Worthmile, uygulama kapalıyken bile sürüşleri algılayıp ölçmek için konumunu kullanır. Telefonun şimdi soracak; karar senin.',
    work: 'Sürüşler vergi indirimine sayılır.',
    personal: 'Kaydedilir ama indirime sayılmaz. Özel işlerin için.',
    off: 'Hiçbir şey kaydedilmez.',
    startIn: 'Başlangıç modu',
    startInHint: 'Özet ekranından istediğin an değiştir.',
    allow: 'Konuma izin ver',
  },
  notifications: {
    headline: 'Uygulamayı açmadan milleri ayır',
    message: 'İş modunda sessiz bir bildirim üç düğmeyi elinin altında tutar.',
    pickup: 'Yolcuya veya siparişe giderken.',
    trip: 'Yolcu veya sipariş araçtayken.',
    otherBusiness: 'Teklif beklerken ya da yoğun bölgeye giderken.',
    allow: 'Bildirimlere izin ver',
  },
  targets: {
    headline: 'Hangi teklif sana uyar?',
    message: 'Kabul edeceğin en düşük kazancı belirle. Her teklif buna göre değerlendirilir.',
    finish: 'Kurulumu bitir',
  },
};
