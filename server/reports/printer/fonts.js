import {fileURLToPath} from 'node:url';

const GOOGLE_FONTS = {
  'Noto Sans Arabic': '@expo-google-fonts/noto-sans-arabic',
  'Noto Sans Armenian': '@expo-google-fonts/noto-sans-armenian',
  'Noto Sans Bengali': '@expo-google-fonts/noto-sans-bengali',
  'Noto Sans Devanagari': '@expo-google-fonts/noto-sans-devanagari',
  'Noto Sans Ethiopic': '@expo-google-fonts/noto-sans-ethiopic',
  'Noto Sans Georgian': '@expo-google-fonts/noto-sans-georgian',
  'Noto Sans Gujarati': '@expo-google-fonts/noto-sans-gujarati',
  'Noto Sans Gurmukhi': '@expo-google-fonts/noto-sans-gurmukhi',
  'Noto Sans Hebrew': '@expo-google-fonts/noto-sans-hebrew',
  'Noto Sans Kannada': '@expo-google-fonts/noto-sans-kannada',
  'Noto Sans Khmer': '@expo-google-fonts/noto-sans-khmer',
  'Noto Sans Lao': '@expo-google-fonts/noto-sans-lao',
  'Noto Sans Malayalam': '@expo-google-fonts/noto-sans-malayalam',
  'Noto Sans Myanmar': '@expo-google-fonts/noto-sans-myanmar',
  'Noto Sans Oriya': '@expo-google-fonts/noto-sans-oriya',
  'Noto Sans Sinhala': '@expo-google-fonts/noto-sans-sinhala',
  'Noto Sans Tamil': '@expo-google-fonts/noto-sans-tamil',
  'Noto Sans Telugu': '@expo-google-fonts/noto-sans-telugu',
  'Noto Sans Thai': '@expo-google-fonts/noto-sans-thai',
  // Korean, in an eighth of the space that Noto's package takes.
  NanumGothic: '@expo-google-fonts/nanum-gothic',
  'Noto Emoji': '@expo-google-fonts/noto-emoji',
};

// Chinese, simplified and traditional, and Japanese.
const HAN_FAMILY = 'Noto Sans S Chinese';

const folder = (relative, base) => fileURLToPath(new URL(relative, base));

/** A character is printed in the first of these that has it. */
export const FONT_FAMILIES = [
  'Inter',
  HAN_FAMILY,
  ...Object.keys(GOOGLE_FONTS),
];

export const FONT_FOLDERS = [
  folder('../../../assets/fonts', import.meta.url),
  folder('../fonts', import.meta.resolve('@embedpdf/fonts-sc')),
  ...Object.values(GOOGLE_FONTS).map(name =>
    folder('400Regular', import.meta.resolve(name)),
  ),
];
