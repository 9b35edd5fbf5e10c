import {BAR_TEXT_SCALE} from '@stockslip/app/src/theme/fonts';
import {Dimensions} from 'react-native';

/** Stands in for the phone's text size setting, which react-native-web neither applies nor reports. */
export function setTextSize(fontScale: number) {
  const {get} = Dimensions;
  Dimensions.get = area => Object.assign(get(area), {fontScale});

  for (const rule of [...document.styleSheets].flatMap(sheet => [
    ...sheet.cssRules,
  ])) {
    if (!(rule instanceof CSSStyleRule)) continue;
    for (const size of ['fontSize', 'lineHeight'] as const) {
      if (rule.style[size].endsWith('px'))
        rule.style[size] = `calc(${rule.style[size]} * var(--text))`;
    }
  }
  const inBars = Math.min(fontScale, BAR_TEXT_SCALE);
  const scales = new CSSStyleSheet();
  scales.replaceSync(
    `:root {--text: ${fontScale}} [role=banner], [role=tab] {--text: ${inBars}}`,
  );
  document.adoptedStyleSheets.push(scales);
}
