export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#F3F5F8',
  card: '#FFFFFF',
  neutralFill: '#E9EDF2',
  viewerCanvas: '#E9EDF2',
  text: '#0B1220',
  muted: '#526077',
  primaryFill: '#1D4ED8',
  dangerFill: '#B91C1C',
  onFill: '#FFFFFF',
  primary: '#1D4ED8',
  success: '#046C4E',
  warning: '#92400E',
  danger: '#B91C1C',
  border: '#DCE3EC',
  fieldBorder: '#7C8BA1',
  scrim: '#00000080',
  shadow: '#0F172A24',
  cameraBackground: '#1B222C',
  overlayFill: '#111827D1',
  paper: '#FFFFFF',
  ink: '#000000',
  identity: '#2563EB',
  financial: '#047857',
  property: '#B45309',
  insurance: '#0E7490',
  medical: '#BE123C',
  legal: '#6D4AD6',
  digital: '#475569',
  personal: '#A21CAF',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  background: '#0B0F14',
  card: '#1B222C',
  neutralFill: '#29323D',
  viewerCanvas: '#141A22',
  text: '#F1F5F9',
  muted: '#9AA7B8',
  primaryFill: '#3B66E0',
  dangerFill: '#C62F35',
  onFill: '#FFFFFF',
  primary: '#8AA6F8',
  success: '#34D399',
  warning: '#F0A93F',
  danger: '#F88A8E',
  border: '#29323D',
  fieldBorder: '#66758A',
  scrim: '#000000A6',
  shadow: '#00000073',
  cameraBackground: '#1B222C',
  overlayFill: '#111827D1',
  paper: '#FFFFFF',
  ink: '#000000',
  identity: '#8AA6F8',
  financial: '#34D399',
  property: '#F0A93F',
  insurance: '#4CC9E0',
  medical: '#F88A9E',
  legal: '#B4A0F5',
  digital: '#A9B6C7',
  personal: '#E79BF0',
};

export const PALETTES: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

const TINT_ALPHA_HEX = '1F';
const WARNING_TINT = '#F59E0B2E';

/** Returns the translucent background that goes behind text or an icon of colour `name`. */
export function getTint(colors: Colors, name: ColorName): string {
  return name === 'warning' ? WARNING_TINT : `${colors[name]}${TINT_ALPHA_HEX}`;
}
