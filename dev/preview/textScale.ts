import { Dimensions } from 'react-native';

import {
  getMaxFontScale,
  INPUT_TEXT_STYLE,
  TEXT_STYLES,
  type TextVariant,
} from '../../src/constants/typography';

export function getTextScale(): number {
  return Number(sessionStorage.getItem('textScale') ?? 1);
}

function createVariantRule(variant: TextVariant): string {
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  const scale = Math.min(getTextScale(), getMaxFontScale(variant));
  // The tab bar's labels have their own, much lower, maximum scale.
  return `#root [style*="font-size: ${fontSize}px"][style*="line-height: ${lineHeight}px"]:not([role=tab] *) {
    font-size: ${fontSize * scale}px !important; line-height: ${lineHeight * scale}px !important }`;
}

/** Imitates the phone's text size setting, which react-native-web does not have. */
export function applyTextScale(): void {
  const fontScale = getTextScale();
  if (fontScale === 1) return;

  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });

  const rules = (Object.keys(TEXT_STYLES) as TextVariant[]).map(createVariantRule);
  rules.push(
    `#root :is(input, textarea) { font-size: ${INPUT_TEXT_STYLE.fontSize * fontScale}px }`,
  );
  document.head.append(
    Object.assign(document.createElement('style'), { textContent: rules.join('\n') }),
  );
}
