export {Colors, ToneColors, type Tone} from './Colors';
export {CommonStyles} from './CommonStyles';
export {Fonts, type FontVariant} from './Fonts';
export {Metrics, Spacing} from './Metrics';
