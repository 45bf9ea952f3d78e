// Android prints 96 px an inch, so A4 is 793.7 × 1122.5 px. iOS lays out 743 px wide and shrinks
// wider content to fit the sheet, so a page of this width gets the same scale there.
const PAGE_WIDTH_PX = 793;
// Shorter than the sheet: a page that rounding made too tall would be followed by a blank one.
const PAGE_HEIGHT_PX = 1112;

const SIDE_MARGIN_PX = 56;
const TOP_MARGIN_PX = 52;
const FOOTER_TOP_PX = 1060;

export const CONTENT_WIDTH_PX = PAGE_WIDTH_PX - 2 * SIDE_MARGIN_PX;
export const CONTENT_HEIGHT_PX = FOOTER_TOP_PX - TOP_MARGIN_PX - 14;

export const TEXT_STYLES = {
  title: {fontSizePx: 26, lineHeightPx: 32, isBold: true},
  verdict: {fontSizePx: 20, lineHeightPx: 26, isBold: true},
  heading: {fontSizePx: 14, lineHeightPx: 20, isBold: true},
  subtitle: {fontSizePx: 13, lineHeightPx: 18, isBold: false},
  strong: {fontSizePx: 12, lineHeightPx: 17, isBold: true},
  body: {fontSizePx: 12, lineHeightPx: 17, isBold: false},
  smallStrong: {fontSizePx: 10.5, lineHeightPx: 15, isBold: true},
  small: {fontSizePx: 10.5, lineHeightPx: 15, isBold: false},
  label: {fontSizePx: 9.5, lineHeightPx: 17, isBold: true},
};

export type TextStyleName = keyof typeof TEXT_STYLES;

// Printed text and rules only: iOS may drop backgrounds, and the report is often copied in grey.
export const COLORS = {
  text: '#10242C',
  muted: '#52646C',
  brand: '#0B4357',
  rule: '#CBD6DA',
  passed: '#14703F',
  failed: '#B3261E',
  skipped: '#7A4E00',
  pending: '#44565E',
  aborted: '#44565E',
};

export type ColorName = keyof typeof COLORS;

const textRules = Object.entries(TEXT_STYLES).map(
  ([name, {fontSizePx, lineHeightPx, isBold}]) =>
    `.${name} {font-size: ${fontSizePx}px; height: ${lineHeightPx}px;
      line-height: ${lineHeightPx}px; font-weight: ${isBold ? 700 : 400}}`,
);
const colorRules = Object.entries(COLORS).map(([name, color]) => `.${name} {color: ${color}}`);

export const STYLE_SHEET = `
@page {size: A4; margin: 0}
* {box-sizing: border-box; margin: 0}
html {-webkit-text-size-adjust: none; text-size-adjust: none}
body {width: ${PAGE_WIDTH_PX}px; color: ${COLORS.text}; font-variant-ligatures: none;
  font-family: -apple-system, Roboto, Helvetica, Arial, sans-serif}
p {white-space: pre}
.page {position: relative; height: ${PAGE_HEIGHT_PX}px; overflow: hidden;
  padding: ${TOP_MARGIN_PX}px ${SIDE_MARGIN_PX}px 0}
.page + .page {page-break-before: always}
footer {position: absolute; top: ${FOOTER_TOP_PX}px; width: ${CONTENT_WIDTH_PX}px}
.row {display: flex}
.row > * {flex: none}
.right {text-align: right}
.ruled {border-bottom: 1px solid ${COLORS.rule}}
.ruled-strong {border-bottom: 1px solid ${COLORS.brand}}
.ruled-thick {border-bottom: 3px solid ${COLORS.brand}}
.ruled-above {border-top: 1px solid ${COLORS.rule}}
.framed {border: 2px solid; border-radius: 8px}
.image {display: flex; align-items: center; justify-content: center; text-align: center}
.image img {max-width: 100%; max-height: 100%}
.logo {justify-content: flex-end}
.photo {border: 1px solid ${COLORS.rule}}
.placeholder {border: 1px dashed ${COLORS.muted}}
svg {display: block; fill: none; stroke: currentColor; overflow: visible}
${textRules.join('\n')}
${colorRules.join('\n')}`;
