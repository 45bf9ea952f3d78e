export const THRESHOLD_C = 70;
const MIN_VALID_C = -20;
const MAX_VALID_C = 120;

/**
 * Rounds a reading to 0.1 °C, so that the value shown is the value judged.
 * Returns null for a value that is not finite or lies outside the valid range.
 */
export function normalizeTemperature(tempC: number): number | null {
  const roundedC = Math.round(tempC * 10) / 10;
  return roundedC >= MIN_VALID_C && roundedC <= MAX_VALID_C ? roundedC : null;
}
