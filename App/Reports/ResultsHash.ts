import {v5 as createNamedUuid} from 'uuid';

import type {ReportData} from './ReportData';

const HASH_NAMESPACE = '6f1c0b0e-7a70-4c55-9d51-3b8e2a4f5c70';

/**
 * A SHA-1 digest of the taps, their history, notes and photos, and the closing work. It is equal
 * on all devices. A run or skip never changes, so its id stands for its content.
 * A change of the hashed fields marks every stored report as outdated.
 */
export function computeResultsHash({project, taps}: ReportData): string {
  const closingWork = [
    project.heaterReset,
    project.scaldProtectionRestored,
    project.hotWaterDrained,
  ];
  const results = taps.map(({tap, path, history, photos}) => [
    path,
    tap.label,
    tap.notes,
    history.map(entry => entry.record.id),
    photos.map(photo => photo.id),
  ]);
  return createNamedUuid(JSON.stringify([closingWork, results]), HASH_NAMESPACE);
}
