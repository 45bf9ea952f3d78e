import {v5 as createNamedUuid} from 'uuid';

import type {ReportData} from './ReportData';

const HASH_NAMESPACE = '6f1c0b0e-7a70-4c55-9d51-3b8e2a4f5c70';

/**
 * A SHA-1 digest of the project's details, the issuer, the closing work and the taps with their
 * history, notes and photos. It covers synced fields only, so it is equal on all devices.
 * A run or skip never changes, so its id stands for its content.
 * A change of the hashed fields marks every stored report as outdated.
 */
export function computeResultsHash(data: ReportData): string {
  const {project, contacts, company, technicianName, taps} = data;
  const details = [
    [project.name, project.customerName, project.street, project.postcode, project.city],
    contacts.map(contact => [contact.name, contact.role, contact.phone, contact.email]),
    [company, technicianName],
  ];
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
  return createNamedUuid(JSON.stringify([details, closingWork, results]), HASH_NAMESPACE);
}
