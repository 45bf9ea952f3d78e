import {v5 as createNamedUuid} from 'uuid';

import {getPhotoPath} from '../../App/Models/MediaPaths';
import {createInsert, type RecordChange} from '../../App/Models/RecordChange';
import type {Contact, Language, Photo, Profile, Run, Tap} from '../../App/Models/Records';
import {MAX_NAME_LENGTH, MAX_NOTE_LENGTH} from '../../App/Models/TextSchemas';
import {buildReportData} from '../../App/Reports/ReportData';
import {layOutReport, renderReportHtml} from '../../App/Reports/ReportDocument';
import {
  buildSampleProject,
  createSampleInserts,
  SAMPLE_START_MS,
  type SampleOptions,
  type SampleProject,
} from '../../dev/SampleData/SampleProject';
import {buildSampleRun} from '../../dev/SampleData/SampleRuns';
import {TEST_SESSION} from './TestSession';

export type ReportSample = SampleProject & {
  contacts: Contact[];
  photos: Photo[];
  profile: Profile | null;
};

export const SAMPLE_PROFILE: Profile = {
  id: TEST_SESSION.userId,
  displayName: 'Site technician',
  company: 'Example Plumbing',
  logoKey: null,
  logoUri: null,
};

export function createSampleId(key: string): string {
  return createNamedUuid(key, createNamedUuid.URL);
}

/** Unless `statuses` is given, every tap has passed with a real probe. */
export function buildReportSample(options: SampleOptions = {}): ReportSample {
  const {tapCount = 2, statuses = Array(tapCount).fill('passed')} = options;
  const sample = buildSampleProject({isSimulated: false, ...options, tapCount, statuses});
  const contacts = [buildContact(sample.project.id, 0)];
  return {...sample, contacts, photos: [], profile: SAMPLE_PROFILE};
}

export function buildContact(projectId: string, sortIndex: number): Contact {
  return {
    id: createSampleId(`${projectId}/contact/${sortIndex}`),
    projectId,
    name: 'Front office',
    role: 'Caretaker',
    phone: '0561 000000',
    email: 'office@example.com',
    sortIndex,
  };
}

export function buildPhotos(tap: Tap, photoCount: number): Photo[] {
  return Array.from({length: photoCount}, (_, index) => {
    const id = createSampleId(`${tap.id}/photo/${index}`);
    return {
      id,
      tapId: tap.id,
      takenAt: SAMPLE_START_MS + index,
      remoteKey: null,
      localUri: getPhotoPath(TEST_SESSION.userId, id),
      uploadState: 'pending',
    };
  });
}

/** Turns `run` into attempt 2 and returns the failed attempt that came before it. */
export function prependFailedAttempt(run: Run): Run {
  run.attemptNo = 2;
  return buildSampleRun({
    id: createSampleId(`${run.id}/earlier`),
    tapId: run.tapId,
    attemptNo: 1,
    isSimulated: run.isSimulated,
    result: 'failed',
    startedWaitAt: run.startedWaitAt - 600_000,
  });
}

/** Every text has its maximum length and repeats `pattern`, and the first tap has 10 photos. */
export function buildMaximalSample(pattern: string): ReportSample {
  const name = ''.padEnd(MAX_NAME_LENGTH, pattern);
  const note = ''.padEnd(MAX_NOTE_LENGTH, pattern);
  const sample = buildReportSample({
    tapCount: 5,
    statuses: ['passed', 'failed', 'skipped', 'passed'],
    isSimulated: true,
    project: {name, customerName: name, street: name, postcode: name, city: name},
  });
  return {
    project: {...sample.project, heaterReset: false, scaldProtectionRestored: false},
    contacts: Array.from({length: 12}, (_, index) => ({
      ...buildContact(sample.project.id, index),
      ...{name, role: name, phone: name, email: name},
    })),
    locations: sample.locations.map(location => ({...location, name})),
    taps: sample.taps.map(tap => ({...tap, label: name, notes: note})),
    runs: [...sample.runs.map(prependFailedAttempt), ...sample.runs].map((run, index) => ({
      ...run,
      probeName: `${index}${name.slice(1)}`,
      technicianName: `${index}${name.slice(1)}`,
      utcOffsetMinutes: 60 + 60 * (index % 2),
    })),
    skips: sample.skips.map(skip => ({...skip, note})),
    photos: buildPhotos(sample.taps[0], 10),
    profile: {...SAMPLE_PROFILE, displayName: name, company: name, logoKey: 'logo-key'},
  };
}

export function createReportInserts(sample: ReportSample): RecordChange[] {
  return [
    ...createSampleInserts(sample),
    ...sample.contacts.map(contact => createInsert('contact', contact)),
    ...sample.photos.map(photo => createInsert('photo', photo)),
    ...(sample.profile ? [createInsert('profile', sample.profile)] : []),
  ];
}

export function renderSampleHtml(
  sample: ReportSample,
  language: Language = 'en',
  base64ByPath = new Map<string, string>(),
): string {
  const document = layOutReport(buildReportData(sample), language, Date.UTC(2027, 0, 12, 15, 20));
  const readingsByRunId = new Map(sample.runs.map(run => [run.id, run]));
  return renderReportHtml(document, {readingsByRunId, base64ByPath});
}

/** The text of each page, with a space between its lines. Entities stay escaped. */
export function extractPageTexts(html: string): string[] {
  return html
    .split('<section')
    .slice(1)
    .map(page => Array.from(page.matchAll(/<p [^>]*>(.*?)<\/p>/g), match => match[1]).join(' '));
}
