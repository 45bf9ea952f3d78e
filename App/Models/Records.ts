// The stored records. Every timestamp is in milliseconds since the Unix epoch, and every
// `...Uri` field is a path relative to the document directory.

export type Language = 'en' | 'de';

export type ProjectStatus = 'active' | 'completed' | 'archived';

/** Answers of the completion dialog; null until answered. */
export type ClosingWork = {
  heaterReset: boolean | null;
  scaldProtectionRestored: boolean | null;
  hotWaterDrained: boolean | null;
};

export type Project = ClosingWork & {
  id: string;
  name: string;
  customerName: string;
  street: string;
  postcode: string;
  city: string;
  status: ProjectStatus;
  createdAt: number;
  /** Stays set while a completed project is archived, so unarchiving can restore the status. */
  completedAt: number | null;
};

export type Contact = {
  id: string;
  projectId: string;
  name: string;
  role: string | null;
  phone: string | null;
  email: string | null;
  sortIndex: number;
};

/** From the outermost to the innermost level. */
export const LOCATION_KINDS = ['section', 'floor', 'unit', 'room'] as const;
export type LocationKind = (typeof LOCATION_KINDS)[number];

export type Location = {
  id: string;
  projectId: string;
  parentId: string | null;
  kind: LocationKind;
  name: string;
  sortIndex: number;
};

export const TAP_TYPES = ['washbasin', 'shower', 'kitchenSink', 'other'] as const;
export type TapType = (typeof TAP_TYPES)[number];

export type Tap = {
  id: string;
  projectId: string;
  locationId: string;
  label: string;
  type: TapType;
  notes: string;
  sortIndex: number;
};

export type Photo = {
  id: string;
  tapId: string;
  takenAt: number;
  remoteKey: string | null;
  /** Null until the file of a pulled photo is downloaded. */
  localUri: string | null;
  uploadState: 'pending' | 'done' | 'error';
};

export type RunResult = 'running' | 'passed' | 'failed' | 'aborted';
export type FailReason = 'belowThreshold' | 'signalLost' | 'timeoutHeating' | 'userStopped';

/** Parallel arrays. A time is in milliseconds since `logStartAt`. */
export type RunReadings = {
  readingTimesMs: number[];
  readingTempsC: number[];
};

export type RunOutcome = {
  result: RunResult;
  failReason: FailReason | null;
  startedWaitAt: number;
  logStartAt: number | null;
  logEndAt: number | null;
  minC: number | null;
  maxC: number | null;
  meanC: number | null;
};

/** A run without its readings. */
export type RunHeader = RunOutcome & {
  id: string;
  tapId: string;
  attemptNo: number;
  checklistDone: boolean;
  deviceId: string;
  probeName: string;
  probeFirmware: string;
  probeSerial: string;
  phoneName: string;
  technicianName: string;
  isSimulated: boolean;
  /** Offset of the site's local time when the run began; 60 for German winter time. */
  utcOffsetMinutes: number;
  sortTimestamp: number;
};

export type Run = RunHeader & RunReadings;

/** What a tap's status and its row need. Loading only these halves the cost of a large project's runs. */
export const RUN_OUTLINE_FIELDS = [
  'id',
  'tapId',
  'result',
  'failReason',
  'startedWaitAt',
  'logStartAt',
  'logEndAt',
  'minC',
  'utcOffsetMinutes',
  'sortTimestamp',
] as const;

export type RunOutline = Pick<RunHeader, (typeof RUN_OUTLINE_FIELDS)[number]>;

export type Skip = {
  id: string;
  tapId: string;
  note: string;
  skippedAt: number;
  sortTimestamp: number;
};

export type Report = {
  id: string;
  projectId: string;
  createdAt: number;
  language: Language;
  tapCount: number;
  passedCount: number;
  resultsHash: string;
  remoteKey: string | null;
  /** Null until the file of a pulled report is downloaded. */
  fileUri: string | null;
};

export type Profile = {
  /** The user id. */
  id: string;
  displayName: string;
  company: string;
  logoKey: string | null;
  logoUri: string | null;
};

export type RecordByEntity = {
  project: Project;
  contact: Contact;
  location: Location;
  tap: Tap;
  photo: Photo;
  run: Run;
  skip: Skip;
  report: Report;
  profile: Profile;
};

export type Entity = keyof RecordByEntity;

/** The records of one project that are not deleted, without readings or running runs. */
export type ProjectContents<RunType = RunOutline> = {
  project: Project;
  contacts: Contact[];
  locations: Location[];
  taps: Tap[];
  runs: RunType[];
  skips: Skip[];
};
