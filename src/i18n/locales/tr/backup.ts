export const backup = {
  reminder: '30 günden fazla kaydın yalnızca bu telefonda duruyor.',
  export: {
    title: 'Yedeği dışa aktar',
    last: 'Son yedek',
    never: 'Henüz yok',
    message:
      'Verilerin yalnızca bu telefonda; tek yedeğin dışa aktardığın dosya. Onu güvenli bir yerde sakla.',
    contents:
      'JSON dosyası, adresler dahil bütün kayıtlarını ve ayarlarını içerir. GPS noktaları ve aboneliğin dosyada yer almaz.',
  },
  restore: {
    title: 'Yedekten geri yükle',
    message: 'Worthmile’daki her şeyin yerini alır. Hiçbir şey değişmeden önce dosyanın içeriğini görürsün.',
    pick: 'Yedek dosyası seç',
    confirmTitle: 'Bütün veriler bu yedekle değiştirilsin mi?',
    confirmMessage:
      'Yedek tarihi: {{date}}\n\n{{counts}}\n\nDevam eden sürüş dahil Worthmile’daki her şey değiştirilecek.',
    confirm: 'Değiştir',
    done: 'Yedek geri yüklendi',
    failed: 'Yedek geri yüklenemedi; verilerin değişmedi. Biraz yer açıp tekrar dene.',
  },
  tables: {
    vehicles: 'Araçlar',
    odometerReadings: 'Sayaç değerleri',
    offers: 'Teklifler',
    earnings: 'Kazançlar',
    expenses: 'Giderler',
    drives: 'Sürüşler',
  },
  problems: {
    oversized:
      'Dosya {{megabytes}} MB’tan büyük olduğu için geri yüklenemez. Bir Worthmile yedeği seçtiğinden emin ol.',
    unreadable: 'Dosya açılamadı. Bu telefona kaydedip yeniden seç.',
    foreign: 'Bu dosya bir Worthmile yedeği değil. Adı Worthmile-backup ile başlayan bir dosya seç.',
    truncated: 'Bu yedek yarım kalmış veya bozulmuş. Yeniden kopyala ya da indir.',
    newerVersion: 'Bu yedek Worthmile’ın daha yeni bir sürümünden. Uygulamayı güncelleyip tekrar dene.',
    damaged: 'Bu yedekte eksik veya geçersiz bir değer var ({{path}}). Düzenlenmemiş bir kopya seç.',
  },
  delete: {
    title: 'Bütün verileri sil',
    headline: 'Sıfırdan başla',
    message: 'Hiçbir sunucuda kopyası yok. Önce dışa aktarmazsan silinen veriler geri gelmez.',
    recordsTitle: 'Her şey silinir',
    recordsDetail: 'Sürüşler, teklifler, kazançlar, giderler, araçlar, ayarlar ve raporlar.',
    stopTitle: 'Takip ve teklif okuma durur',
    stopDetail: 'Worthmile ilk kuruluma geri döner.',
    subscriptionTitle: 'Abonelik iptal edilmez',
    subscriptionDetail: 'Ödemeyi durdurmak için uygulama mağazandan iptal et.',
    exportFirst: 'Önce yedeği dışa aktar',
    confirmTitle: 'Bütün veriler silinsin mi?',
    confirmMessage: 'Bu işlem geri alınamaz ve aboneliğini iptal etmez.',
  },
};
