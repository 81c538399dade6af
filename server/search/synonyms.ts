const NUMBER_NAMES = [
  'first one',
  'second two',
  'third three',
  'fourth four',
  'fifth five',
  'sixth six',
  'seventh seven',
  'eighth eight',
  'ninth nine',
  'tenth ten',
  'eleventh eleven',
  'twelfth twelve',
];

/** Each entry lists spellings of one word. "st" stands in two, so "street" is never "saint". */
const GROUPS = [
  'street st',
  'saint st',
  'avenue ave av',
  'boulevard blvd',
  'road rd',
  'place pl',
  'drive dr',
  'lane ln',
  'court ct',
  'terrace ter',
  'parkway pkwy',
  'highway hwy',
  'expressway expy',
  'turnpike tpke',
  'plaza plz',
  'square sq',
  'broadway bway',
  'east e',
  'west w',
  'north n',
  'south s',
  'and n',
  'fort ft',
  'mount mt',
  'heights hts',
  'center centre ctr',
  'building bldg',
  'theater theatre',
  'brothers bros',
  'company co',
  'delicatessen deli',
  'pizza pizzeria',
  'restaurant ristorante restaurante',
  'barbecue barbeque bbq',
  'donut donuts doughnut doughnuts',
  'restroom restrooms bathroom bathrooms toilet toilets wc',
  ...NUMBER_NAMES.map((names, index) => `${names} ${index + 1}`),
].map((group) => group.split(' '));

/** Kinds in Spanish, without accents, and in simplified and traditional Chinese. Model-written. */
const TRANSLATIONS = {
  restroom:
    'bano banos aseo aseos sanitario sanitarios 厕所 廁所 公厕 公廁 洗手间 洗手間 卫生间 衛生間',
  bakery: 'panaderia panaderias pasteleria 面包店 麵包店 饼店 餅店',
  coffee: '咖啡',
  tea: '奶茶 茶馆 茶館',
  pizza: '披萨 披薩 比萨',
  hamburgers: 'hamburguesa hamburguesas 汉堡 漢堡',
  chicken: 'pollo 炸鸡 炸雞',
  seafood: 'mariscos 海鲜 海鮮',
  gelato: 'helado helados heladeria 冰淇淋',
  chinese: '中餐',
  restaurant: '餐厅 餐廳 餐馆 餐館 饭店',
  food: 'comida 美食',
  grocery: 'supermercado 超市',
  market: 'mercado 市场 市場',
  museum: 'museo museos 博物馆 博物館',
  theater: 'teatro 剧院 劇院',
  library: 'biblioteca 图书馆 圖書館',
  park: 'parque parques 公园 公園',
  beach: 'playa 海滩 海灘',
  pool: 'piscina 游泳池',
  school: 'escuela 学校 學校',
  station: 'estacion 地铁 地鐵',
  ferry: '渡轮 渡輪',
};

export const CHINESE_KINDS =
  Object.values(TRANSLATIONS)
    .join(' ')
    .match(/\p{Script=Han}+/gu) ?? [];

/** Shorter beginnings would stand for too many words. */
const MIN_BEGINNING = 3;

const synonyms = new Map<string, string[]>();
const synonymsByBeginning = new Map<string, string[]>();

function extend(table: Map<string, string[]>, key: string, words: string[]): void {
  table.set(key, [...new Set([...(table.get(key) ?? []), ...words])]);
}

for (const group of GROUPS) {
  for (const word of group) {
    extend(synonyms, word, group);
    for (let length = MIN_BEGINNING; length < word.length; length++) {
      extend(synonymsByBeginning, word.slice(0, length), group);
    }
  }
}

export const SYNONYMS: readonly string[] = [...synonyms.keys()];

// These work one way, and only when typed whole: "ban" and "bank" ask for no restroom.
for (const [kind, words] of Object.entries(TRANSLATIONS)) {
  for (const word of words.split(' ')) extend(synonyms, word, [...spellingsOf(kind), word]);
}

/** Every spelling of a word, itself included. */
export function spellingsOf(word: string): readonly string[] {
  return synonyms.get(word) ?? [word];
}

/** What a half-typed word may abbreviate to: "aven" gives "ave". */
export function spellingsOfBeginning(beginning: string): readonly string[] {
  return synonymsByBeginning.get(beginning) ?? [];
}
