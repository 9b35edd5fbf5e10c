import {expect, test} from 'vitest';
import {speakOfADevice} from './deviceWords';
import {i18n} from './i18n';

test.each([
  ['en', 'Follow the device'],
  ['es', 'Como el dispositivo'],
  ['zh', '跟随本设备'],
])(
  'in %s a computer is no phone, but a phone number stays one',
  (language, theme) => {
    const t = i18n.getFixedT(language);
    const numbers = () =>
      ['partners', 'members', 'errors'].map(area =>
        t(area, {returnObjects: true}),
      );
    const before = numbers();
    speakOfADevice(language);
    expect(t('settings.themes.system')).toBe(theme);
    expect(numbers()).toEqual(before);
  },
);
