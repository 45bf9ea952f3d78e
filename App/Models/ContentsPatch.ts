import type {ProjectContents} from './Records';

/**
 * The project and its contacts in full, and of the other records only those among `changedIds`
 * that still exist.
 */
export type ContentsPatch = ProjectContents & {changedIds: string[]};

/** A list without a changed record keeps its identity, so the selectors over it do not rerun. */
export function applyContentsPatch(
  contents: ProjectContents,
  patch: ContentsPatch,
): ProjectContents {
  const changedIds = new Set(patch.changedIds);

  function replaceRecords<Item extends {id: string}>(records: Item[], changed: Item[]): Item[] {
    const unchanged = records.filter(record => !changedIds.has(record.id));
    return changed.length === 0 && unchanged.length === records.length
      ? records
      : [...unchanged, ...changed];
  }

  return {
    project: patch.project,
    contacts: patch.contacts,
    locations: replaceRecords(contents.locations, patch.locations),
    taps: replaceRecords(contents.taps, patch.taps),
    runs: replaceRecords(contents.runs, patch.runs),
    skips: replaceRecords(contents.skips, patch.skips),
  };
}
