const DROP =
  'M47.6 4.1Q50 1.4 52.4 4.1C63 16 85 40.5 85 63A35 35 0 0 1 15 63C15 40.5 37 16 47.6 4.1Z';
const DIGIT_SEVEN =
  'M28.5 46.9H44A3.1 3.1 0 0 1 46.92 51.04L36.92 79.04A3.1 3.1 0 0 1 31.08 76.96L39.6 53.1H28.5A3.1 3.1 0 0 1 28.5 46.9Z';
const DIGIT_ZERO_OUTLINE = 'M50.2 58.5A11.6 11.6 0 0 1 73.4 58.5V69.5A11.6 11.6 0 0 1 50.2 69.5Z';
const DIGIT_ZERO_COUNTER = 'M56.4 58.5A5.4 5.4 0 0 1 67.2 58.5V69.5A5.4 5.4 0 0 1 56.4 69.5Z';

/**
 * A drop with "70" cut out, in a 100 × 100 view box, for the even-odd fill rule. The launcher icons
 * and launch screens are generated from it by `scripts/assets.mts`.
 */
export const APP_MARK_PATH = DROP + DIGIT_SEVEN + DIGIT_ZERO_OUTLINE + DIGIT_ZERO_COUNTER;
