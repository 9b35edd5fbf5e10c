import type {Language} from '@stockslip/core/text/languages';
import {i18n} from './i18n';

/** Where each language means the phone in hand, and what it says of a tablet or a computer. */
const IN_HAND: Record<Language, [RegExp, string]> = {
  en: [/\b(this|the) phone\b(?! number)/gi, '$1 device'],
  es: [
    /\b(este|(?:en|que|como|cuando) el|ajustes del) teléfono/gi,
    '$1 dispositivo',
  ],
  zh: [/这部手机|(跟随|保存到|清理|保留在)手机|手机(?=存储|设置)/g, '$1本设备'],
};

/** From now on, the app speaks of "this device" in place of "this phone". */
export function speakOfADevice(language: Language) {
  const words = JSON.stringify(i18n.getResourceBundle(language, 'translation'));
  i18n.addResourceBundle(
    language,
    'translation',
    JSON.parse(words.replace(...IN_HAND[language])),
  );
}
