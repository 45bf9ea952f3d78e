import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import {buildLocationTree, listTapsInTreeOrder} from '../Models/LocationTree';
import {getThumbnailPath} from '../Models/MediaPaths';
import type {Contact, Project, RunHeader, Tap} from '../Models/Records';
import type {MissingImages, ReportRecords} from '../Models/ReportOverview';
import {
  countStatuses,
  getTapStatus,
  groupHistoryByTap,
  type HistoryEntry,
  type StatusCounts,
  type TapStatus,
} from '../Models/TapStatus';

/** In the order in which the report lists them. */
export const NOT_PASSED_STATUSES = ['failed', 'skipped', 'pending'] as const;

/** `path` is null while the file is not on this phone. */
export type ReportImage = {path: string | null};

export type ReportTap = {
  tap: Tap;
  path: string[];
  status: TapStatus;
  /** Oldest first. */
  history: HistoryEntry<RunHeader>[];
  photos: (ReportImage & {id: string})[];
};

export type ReportData = {
  project: Project;
  contacts: Contact[];
  company: string;
  technicianName: string;
  logo: ReportImage | null;
  /** In tree order. */
  taps: ReportTap[];
  /** The runs of `taps`, by start time. */
  runs: RunHeader[];
  counts: StatusCounts;
};

export function buildReportData(records: ReportRecords): ReportData {
  const {project, contacts, profile} = records;
  const historyByTapId = groupHistoryByTap(records.runs, records.skips);
  const photosByTapId = groupBy(sortBy(records.photos, ['takenAt', 'id']), 'tapId');
  const tree = buildLocationTree(records.locations, records.taps);

  const taps = listTapsInTreeOrder(tree).map(({tap, path}): ReportTap => {
    const history = historyByTapId.get(tap.id) ?? [];
    const photos = (photosByTapId[tap.id] ?? []).map(({id, localUri}) => ({
      id,
      path: localUri && getThumbnailPath(localUri),
    }));
    return {tap, path, status: getTapStatus(history), history, photos};
  });
  const runs = taps
    .flatMap(tap => tap.history)
    .flatMap(entry => (entry.kind === 'run' ? [entry.record] : []));

  return {
    project,
    contacts,
    company: profile?.company ?? '',
    technicianName: profile?.displayName ?? '',
    logo: profile?.logoUri || profile?.logoKey ? {path: profile.logoUri} : null,
    taps,
    runs: sortBy(runs, run => run.startedWaitAt),
    counts: countStatuses(taps.map(tap => tap.status)),
  };
}

/** The images that are not downloaded, or whose file fails `isReadable`. */
export function findMissingImages(
  {taps, logo}: ReportData,
  isReadable: (path: string) => boolean = () => true,
): MissingImages {
  const isMissing = ({path}: ReportImage) => path === null || !isReadable(path);
  return {
    photoCount: taps.flatMap(tap => tap.photos).filter(isMissing).length,
    isLogoMissing: logo !== null && isMissing(logo),
  };
}
