import type {Language} from '@stockslip/core/text/languages';

/** The time zone database names cities only in English. These are the large ones that are written otherwise. */
export const ZONE_PLACES: Record<string, Partial<Record<Language, string>>> = {
  'Africa/Cairo': {zh: '埃及 · 开罗', es: 'Egipto · El Cairo'},
  'America/Chicago': {zh: '美国 · 芝加哥、休斯敦'},
  'America/Havana': {es: 'Cuba · La Habana'},
  'America/Los_Angeles': {zh: '美国 · 洛杉矶、旧金山、西雅图'},
  'America/Mexico_City': {
    zh: '墨西哥 · 墨西哥城',
    es: 'México · Ciudad de México, Guadalajara, Monterrey',
  },
  'America/New_York': {
    zh: '美国 · 纽约、华盛顿、迈阿密',
    es: 'Estados Unidos · Nueva York, Miami, Filadelfia',
  },
  'America/Sao_Paulo': {zh: '巴西 · 圣保罗、里约热内卢'},
  'America/Toronto': {zh: '加拿大 · 多伦多、蒙特利尔'},
  'America/Vancouver': {zh: '加拿大 · 温哥华'},
  'Asia/Bangkok': {zh: '泰国 · 曼谷'},
  'Asia/Dubai': {zh: '阿联酋 · 迪拜'},
  'Asia/Jakarta': {zh: '印度尼西亚 · 雅加达'},
  'Asia/Kuala_Lumpur': {zh: '马来西亚 · 吉隆坡'},
  'Asia/Manila': {zh: '菲律宾 · 马尼拉'},
  'Asia/Seoul': {zh: '韩国 · 首尔', es: 'Corea del Sur · Seúl'},
  'Asia/Shanghai': {
    zh: '中国 · 北京时间 · 上海、广州、深圳、重庆、天津、成都、武汉、杭州',
    es: 'China · Pekín, Shanghái, Cantón',
  },
  'Asia/Taipei': {zh: '台湾 · 台北'},
  'Asia/Tokyo': {zh: '日本 · 东京、大阪', es: 'Japón · Tokio, Osaka'},
  'Asia/Urumqi': {zh: '中国 · 新疆时间 · 乌鲁木齐'},
  'Atlantic/Canary': {es: 'España · Canarias: Las Palmas, Tenerife'},
  'Australia/Sydney': {
    zh: '澳大利亚 · 悉尼、墨尔本',
    es: 'Australia · Sídney, Melbourne',
  },
  'Europe/Berlin': {zh: '德国 · 柏林、法兰克福'},
  'Europe/Lisbon': {zh: '葡萄牙 · 里斯本', es: 'Portugal · Lisboa, Oporto'},
  'Europe/London': {zh: '英国 · 伦敦', es: 'Reino Unido · Londres'},
  'Europe/Madrid': {zh: '西班牙 · 马德里、巴塞罗那'},
  'Europe/Moscow': {zh: '俄罗斯 · 莫斯科', es: 'Rusia · Moscú'},
  'Europe/Paris': {zh: '法国 · 巴黎'},
  'Europe/Rome': {zh: '意大利 · 罗马、米兰', es: 'Italia · Roma, Milán'},
};
