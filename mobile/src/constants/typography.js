// One import for each weight: the package's index would bundle all 18 files.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

const FONTS = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
};

// Explicit line heights keep Android from clipping descenders and accented capitals.
export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.extraBold, fontSize: 36, lineHeight: 44, letterSpacing: -1 },
  tabTitle: { fontFamily: FONTS.extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  headline: { fontFamily: FONTS.extraBold, fontSize: 21, lineHeight: 27, letterSpacing: -0.4 },
  title: { fontFamily: FONTS.extraBold, fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  rowTitle: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 20, letterSpacing: -0.15 },
  body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 21 },
  input: { fontFamily: FONTS.regular, fontSize: 15 },
  control: { fontFamily: FONTS.bold, fontSize: 13.5, lineHeight: 18 },
  label: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: FONTS.regular, fontSize: 12.5, lineHeight: 17 },
  secondaryStrong: { fontFamily: FONTS.bold, fontSize: 12.5, lineHeight: 17 },
  caption: { fontFamily: FONTS.regular, fontSize: 11.5, lineHeight: 16 },
  badge: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 15 },
  sectionLabel: {
    fontFamily: FONTS.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
};
