import type {RunOutcome} from './Records';

export const SYSTEM_ITEMS = ['circulationPump', 'storageTemperature'] as const;
export const TAP_ITEMS = ['aeratorRemoved', 'probePlaced'] as const;

export type ChecklistItem = (typeof SYSTEM_ITEMS)[number] | (typeof TAP_ITEMS)[number];

/** The time at which each ticked item was ticked. */
export type Checklist = Partial<Record<ChecklistItem, number>>;

export function isChecklistComplete(checklist: Checklist): boolean {
  return [...SYSTEM_ITEMS, ...TAP_ITEMS].every(item => checklist[item] !== undefined);
}

/** The system items stay ticked for the next attempt, unless `lastRun` failed for temperature. */
export function carryChecklistOver(checklist: Checklist, lastRun: RunOutcome | null): Checklist {
  if (lastRun?.failReason === 'belowThreshold' || lastRun?.failReason === 'timeoutHeating') {
    return {};
  }
  return {
    circulationPump: checklist.circulationPump,
    storageTemperature: checklist.storageTemperature,
  };
}
