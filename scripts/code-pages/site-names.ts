/** Activity names for each of the app's languages, and the code page that P6 saves them in. They are model-written. */
export const SITE_NAMES: Record<string, { encoding: string; names: string[] }> = {
  en: site(
    'windows-1252',
    'Café fit-out|Pour 40 m³ slab|Owner’s review|Ø300 storm pipe|Façade cladding|Test at 20 °C|Level 2 – east wing|Lay 200 m² screed|Install ½" anchors|“Hold point” check|Porte-cochère steel|600 × 600 tiles',
  ),
  de: site(
    'windows-1252',
    'Baugrube ausheben für Haus|Gerüst stellen|Außenwände mauern|Türen einbauen|Wärmedämmung|Bewehrung prüfen|Lüftung montieren|Übergabe|Fußbodenheizung|Dachstuhl Süd|Entwässerung|Öltank ausbauen',
  ),
  es: site(
    'windows-1252',
    'Excavación de zapatas|Albañilería|Hormigón de limpieza|Instalación eléctrica|Fontanería|Carpintería metálica|Impermeabilización|Demolición|Baños|Sótano|Señalización|Recepción de obra',
  ),
  fr: site(
    'windows-1252',
    'Terrassement général|Béton de propreté|Maçonnerie|Gros œuvre|Étanchéité|Plâtrerie|Électricité|Mise à jour|Fenêtres|Revêtement de façade|Réception|Contrôle du dallage',
  ),
  it: site(
    'windows-1252',
    'Attività preliminari|Controllo qualità|Impianto di elettricità|Unità abitative|Viabilità di cantiere|Agibilità|Verifica di conformità|Più getti|Area caffè|Continuità dei giunti|Prova di stabilità|Consegna lunedì',
  ),
  nl: site(
    'windows-1252',
    'Coördinatie installaties|Beëindiging ruwbouw|Geïsoleerde gevel|Financiële afronding|Vacuüm beglazing|Tweeërlei kozijnen|Café afbouw|Industriële vloer|Kopiëren tekeningen|Hygiëne controle|Privé terras|Poriën vullen',
  ),
  'pt-BR': site(
    'windows-1252',
    'Escavação|Fundações|Instalações elétricas|Armação da laje|Impermeabilização|Fôrmas|Alvenaria do térreo|Hidráulica|Pavimentação|Demolição|Área de serviço|Mobilização',
  ),
  pl: site(
    'windows-1250',
    'Wykop ław|Ściany żelbetowe|Zbrojenie płyty|Izolacja fundamentów|Montaż okien|Więźba dachowa|Tynki wewnętrzne|Przyłącze wody|Odbiór końcowy|Słupy piętra|Ocieplenie ścian|Rozbiórka',
  ),
  tr: site(
    'windows-1254',
    'Temel kazısı|Dış cephe işleri|Kalıp montajı|Beton dökümü|Çatı kaplaması|Sıva|Şap|İnce işler|Su yalıtımı|Doğrama|Geçici kabul|Tuğla örülmesi',
  ),
  ru: site(
    'windows-1251',
    'Разработка котлована|Армирование плиты|Бетон|Кладка стен|Монтаж кровли|Сваи|Гидроизоляция|Штукатурка|Электромонтаж|Окна|Благоустройство|Сдача объекта',
  ),
  ar: site(
    'windows-1256',
    'أعمال الحفر|صب الخرسانة|حديد التسليح|البناء بالطوب|العزل المائي|اللياسة|أعمال الكهرباء|السباكة|الدهانات|تركيب الأبواب|ردم|التسليم النهائي',
  ),
  'zh-Hans': site(
    'gbk',
    '土方开挖|基础|钢筋绑扎|混凝土浇筑|模板安装|砌体工程|屋面防水|楼梯|门窗安装|电气预埋|室内装修|竣工验收',
  ),
  ja: site(
    'shift_jis',
    '根切り|基礎|配筋検査|コンクリート打設|型枠組立|鉄骨建方|屋上防水|足場解体|内装工事|電気設備|外構|引き渡し',
  ),
  ko: site(
    'euc-kr',
    '터파기|기초|철근 배근|콘크리트 타설|거푸집 설치|조적 공사|방수|창호 설치|전기 배관|도장|조경 공사|준공 검사',
  ),
  // Windows has no code page for Devanagari.
  hi: site('utf-8', 'खुदाई|नींव|सरिया बाँधना|कंक्रीट ढलाई|शटरिंग|चिनाई|प्लास्टर|छत|बिजली का काम|नलसाज़ी|पुताई|अंतिम जाँच'),
};

export const PLAIN_NAMES = ['Mobilize', 'Excavate footings', 'Fix rebar', 'Pour slab', 'Erect steel', 'Hang doors'];

function site(encoding: string, list: string): { encoding: string; names: string[] } {
  return { encoding, names: list.split('|') };
}
