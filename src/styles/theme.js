import {useColorScheme} from 'react-native';

const light = {
  isDark: false,
  headerFrom: '#1A508C',
  headerTo: '#0D3B66',
  onHeader: '#FFFFFF',
  primary: '#1A508C',
  primaryFill: '#E6F0FA',
  onPrimary: '#FFFFFF',
  page: '#F8F9FB',
  card: '#FFFFFF',
  hairline: '#E2E8F0',
  outline: '#8593A8',
  text: '#1E293B',
  muted: '#64748B',
  success: '#166534',
  successFill: '#DCFCE7',
  successMark: '#16A34A',
  warning: '#92400E',
  warningFill: '#FEF3C7',
  warningMark: '#D97706',
  danger: '#B91C1C',
  dangerFill: '#FEE2E2',
  neutral: '#475569',
  neutralFill: '#E2E8F0',
  badge: '#DC2626',
  primaryMark: '#9DBFE3',
  stage: '#0B1220',
  highlight: 'rgba(26, 80, 140, 0.14)',
  shadow: '0 1px 3px rgba(15, 23, 42, 0.08)',
};

const dark = {
  ...light,
  isDark: true,
  headerFrom: '#143E6D',
  headerTo: '#0A2A49',
  primary: '#8DBDF2',
  primaryFill: '#17304F',
  primaryMark: '#3B6593',
  onPrimary: '#0B1220',
  page: '#0B1220',
  card: '#151F32',
  hairline: '#273449',
  outline: '#64748B',
  text: '#E6ECF5',
  muted: '#9AA9BF',
  success: '#86EFAC',
  successFill: '#12351F',
  warning: '#FCD34D',
  warningFill: '#3D2C0A',
  warningMark: '#FCD34D',
  danger: '#FCA5A5',
  dangerFill: '#451A1A',
  neutral: '#CBD5E1',
  neutralFill: '#273449',
};

// A tone is a colour that also has a fill: 'success' and 'successFill'.
export const STATUS_TONES = {
  active: 'success',
  paid: 'success',
  expiring: 'warning',
  expired: 'danger',
  overdue: 'danger',
  unpaid: 'primary',
  archived: 'neutral',
  planned: 'neutral',
};

export const space = {xs: 4, s: 8, m: 16, l: 24, xl: 32, gap: 12};

export const radius = {card: 12, sheet: 24, round: 999};

export const TOUCH_SIZE = 44;

// Each weight is a file of its own. With a fontWeight too, Android would look
// for a bold cut of that file and fall back on the system's font.
export const fonts = {
  regular: 'Inter-Regular',
  strong: 'Inter-SemiBold',
  title: 'Montserrat-Bold',
};

export const type = {
  figure: {fontFamily: fonts.title, fontSize: 28, lineHeight: 34},
  title: {fontFamily: fonts.title, fontSize: 20, lineHeight: 26},
  amount: {fontFamily: fonts.title, fontSize: 18, lineHeight: 24},
  heading: {fontFamily: fonts.title, fontSize: 16, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 22},
  strong: {fontFamily: fonts.strong, fontSize: 16, lineHeight: 22},
  small: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 20},
  label: {fontFamily: fonts.strong, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 16},
  tag: {fontFamily: fonts.strong, fontSize: 12, lineHeight: 16},
};

export const useColors = () => (useColorScheme() === 'dark' ? dark : light);

/** Gives a hook for the style sheet that suits the phone's light or dark mode. */
export function themed(createStyles) {
  const sheets = new Map(
    [light, dark].map(colors => [colors, createStyles(colors)]),
  );
  return function useStyles() {
    return sheets.get(useColors());
  };
}
