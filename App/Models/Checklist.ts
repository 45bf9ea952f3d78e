import type {RunOutcome} from './Records';

export const SYSTEM_ITEMS = ['circulationPump', 'storageTemperature'] as const;
export const TAP_ITEMS = ['aeratorRemoved', 'probePlaced'] as const;

export type ChecklistItem = (typeof SYSTEM_ITEMS)[number] | (typeof TAP_ITEMS)[number];

/** The time at which each checked item was checked. */
export type Checklist = Partial<Record<ChecklistItem, number>>;

export function areItemsChecked(checklist: Checklist, items: readonly ChecklistItem[]): boolean {
  return items.every(item => checklist[item] !== undefined);
}

export function isChecklistComplete(checklist: Checklist): boolean {
  return areItemsChecked(checklist, [...SYSTEM_ITEMS, ...TAP_ITEMS]);
}

/** The system items stay checked for the next attempt, unless `lastRun` failed for temperature. */
export function getNextChecklist(checklist: Checklist, lastRun: RunOutcome | null): Checklist {
  if (lastRun?.failReason === 'belowThreshold' || lastRun?.failReason === 'timeoutHeating') {
    return {};
  }
  return {
    circulationPump: checklist.circulationPump,
    storageTemperature: checklist.storageTemperature,
  };
}
