export {Colors, ToneColors, type Tone} from './Colors';
export {CommonStyles} from './CommonStyles';
export {Fonts, SVG_FONT_FAMILY, type FontVariant} from './Fonts';
export {Metrics, Spacing} from './Metrics';
