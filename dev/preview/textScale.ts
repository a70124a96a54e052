import { Dimensions } from 'react-native';

import { INPUT_TEXT_STYLE, TEXT_STYLES } from '../../src/constants/typography';

export function getTextScale(): number {
  return Number(sessionStorage.getItem('textScale') ?? 1);
}

/** Imitates the phone's text size setting, which react-native-web does not have. */
export function applyTextScale(): void {
  const fontScale = getTextScale();
  if (fontScale === 1) return;

  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });

  // The tab bar's labels have their own, much lower, maximum scale.
  const createRule = (property: string, size: number): string =>
    `#root [style*="${property}: ${size}px"]:not([role=tab] *) { ${property}: ${size * fontScale}px !important }`;
  const rules = Object.values(TEXT_STYLES).flatMap(({ fontSize, lineHeight }) => [
    createRule('font-size', fontSize),
    createRule('line-height', lineHeight),
  ]);
  rules.push(
    `#root :is(input, textarea) { font-size: ${INPUT_TEXT_STYLE.fontSize * fontScale}px !important; line-height: 1.4 !important }`,
  );
  document.head.append(
    Object.assign(document.createElement('style'), { textContent: rules.join('\n') }),
  );
}
