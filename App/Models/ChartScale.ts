import {THRESHOLD_C} from './Temperature';

const DEFAULT_MIN_C = THRESHOLD_C - 2;
const DEFAULT_MAX_C = THRESHOLD_C + 6;
const MAX_TICK_INTERVALS = 5;
const TICK_STEPS_C = [2, 5, 10, 20];
const WIDEST_TICK_STEP_C = 50;

export type ChartScale = {minC: number; maxC: number; ticksC: number[]};

/** A temperature axis that holds all readings and has a tick at the threshold. */
export function getChartScale(tempsC: number[]): ChartScale {
  const belowC = THRESHOLD_C - Math.min(DEFAULT_MIN_C, ...tempsC);
  const aboveC = Math.max(DEFAULT_MAX_C, ...tempsC) - THRESHOLD_C;
  const countIntervals = (step: number) => Math.ceil(belowC / step) + Math.ceil(aboveC / step);
  const stepC =
    TICK_STEPS_C.find(step => countIntervals(step) <= MAX_TICK_INTERVALS) ?? WIDEST_TICK_STEP_C;
  const minC = THRESHOLD_C - Math.ceil(belowC / stepC) * stepC;
  const intervalCount = countIntervals(stepC);
  return {
    minC,
    maxC: minC + intervalCount * stepC,
    ticksC: Array.from({length: intervalCount + 1}, (_, index) => minC + index * stepC),
  };
}
