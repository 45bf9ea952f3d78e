import {Platform, type TextStyle} from 'react-native';

/** SVG text does not inherit the system font. */
export const SVG_FONT_FAMILY = Platform.select({ios: 'System', default: 'Roboto, sans-serif'});

export const Fonts = {
  caption: {fontSize: 13, lineHeight: 18},
  label: {fontSize: 13, lineHeight: 18, fontWeight: '500', textTransform: 'uppercase'},
  body: {fontSize: 15, lineHeight: 21},
  bodyStrong: {fontSize: 15, lineHeight: 21, fontWeight: '500'},
  row: {fontSize: 17, lineHeight: 23},
  rowStrong: {fontSize: 17, lineHeight: 23, fontWeight: '500'},
  title: {fontSize: 20, lineHeight: 26, fontWeight: '500'},
  heading: {fontSize: 24, lineHeight: 30, fontWeight: '700'},
  value: {fontSize: 24, lineHeight: 30, fontWeight: '700', fontVariant: ['tabular-nums']},
  valueLarge: {fontSize: 40, lineHeight: 48, fontWeight: '700', fontVariant: ['tabular-nums']},
  valueHuge: {fontSize: 68, lineHeight: 78, fontWeight: '700', fontVariant: ['tabular-nums']},
  countdown: {fontSize: 92, lineHeight: 100, fontWeight: '700', fontVariant: ['tabular-nums']},
} satisfies Record<string, TextStyle>;

export type FontVariant = keyof typeof Fonts;
