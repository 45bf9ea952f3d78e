import {v5 as createNamedUuid} from 'uuid';

import {createInsert, type RecordChange} from '../../App/Models/RecordChange';
import type {Location, LocationKind, Project, Run, Skip, Tap} from '../../App/Models/Records';
import type {TapStatus} from '../../App/Models/TapStatus';
import {buildSampleRun} from './SampleRuns';

export const SAMPLE_START_MS = Date.UTC(2027, 0, 8, 7, 0);
const TAP_DURATION_MS = 270_000;
const ROOMS_PER_FLOOR = 15;
const FLOORS_PER_SECTION = 4;
const ROOM_TAPS = [
  {label: 'Washbasin', type: 'washbasin'},
  {label: 'Shower', type: 'shower'},
] as const;

export type SampleOptions = {
  /** The ids derive from `project.name`, so the same name gives the same ids. */
  project?: Partial<Project>;
  tapCount?: number;
  /** The statuses of the first taps in tree order. The others are pending. */
  statuses?: TapStatus[];
  isSimulated?: boolean;
};

export type SampleProject = {
  project: Project;
  locations: Location[];
  /** In tree order. */
  taps: Tap[];
  runs: Run[];
  skips: Skip[];
};

/** A building of sections, floors and rooms, with a washbasin and a shower in each room. */
export function buildSampleProject({
  project: projectFields,
  tapCount = 2,
  statuses = [],
  isSimulated = true,
}: SampleOptions = {}): SampleProject {
  const name = projectFields?.name ?? 'Care home Lindenhof';
  const createId = (key: string) => createNamedUuid(`${name}/${key}`, createNamedUuid.URL);
  const project: Project = {
    id: createId('project'),
    name,
    customerName: 'Lindenhof gGmbH',
    street: 'Lindenallee 8',
    postcode: '34117',
    city: 'Kassel',
    status: 'active',
    createdAt: SAMPLE_START_MS,
    completedAt: null,
    heaterReset: null,
    scaldProtectionRestored: null,
    hotWaterDrained: null,
    ...projectFields,
  };
  const sample = {project, ...buildStructure(project.id, tapCount, createId)};
  const runs: Run[] = [];
  const skips: Skip[] = [];
  sample.taps.forEach(({id: tapId}, index) => {
    const status = statuses[index] ?? 'pending';
    const id = createId(`result/${index}`);
    const startMs = SAMPLE_START_MS + index * TAP_DURATION_MS;
    if (status === 'skipped') {
      skips.push({id, tapId, note: 'No access', skippedAt: startMs, sortTimestamp: startMs});
    } else if (status !== 'pending') {
      const run = {id, tapId, attemptNo: 1, isSimulated, result: status, startedWaitAt: startMs};
      runs.push(buildSampleRun(run));
    }
  });
  return {...sample, runs, skips};
}

export function createSampleInserts(sample: SampleProject): RecordChange[] {
  return [
    createInsert('project', sample.project),
    ...sample.locations.map(location => createInsert('location', location)),
    ...sample.taps.map(tap => createInsert('tap', tap)),
    ...sample.runs.map(run => createInsert('run', run)),
    ...sample.skips.map(skip => createInsert('skip', skip)),
  ];
}

function buildStructure(projectId: string, tapCount: number, createId: (key: string) => string) {
  const locationsByKey = new Map<string, Location>();

  function ensureLocation(
    kind: LocationKind,
    index: number,
    name: string,
    parentId: string | null,
  ) {
    const key = `${kind}/${index}`;
    const location = locationsByKey.get(key) ?? {
      id: createId(key),
      projectId,
      parentId,
      kind,
      name,
      sortIndex: index,
    };
    locationsByKey.set(key, location);
    return location.id;
  }

  const taps = Array.from({length: tapCount}, (_, index): Tap => {
    const roomIndex = Math.floor(index / ROOM_TAPS.length);
    const floorIndex = Math.floor(roomIndex / ROOMS_PER_FLOOR);
    const sectionIndex = Math.floor(floorIndex / FLOORS_PER_SECTION);
    const floorNumber = (floorIndex % FLOORS_PER_SECTION) + 1;
    const roomNumber = floorNumber * 100 + (roomIndex % ROOMS_PER_FLOOR) + 1;
    const sectionName = `Section ${(sectionIndex + 10).toString(36).toUpperCase()}`;
    const sectionId = ensureLocation('section', sectionIndex, sectionName, null);
    const floorId = ensureLocation('floor', floorIndex, `Floor ${floorNumber}`, sectionId);
    const sortIndex = index % ROOM_TAPS.length;
    return {
      id: createId(`tap/${index}`),
      projectId,
      locationId: ensureLocation('room', roomIndex, `Room ${roomNumber}`, floorId),
      ...ROOM_TAPS[sortIndex as 0 | 1],
      notes: '',
      sortIndex,
    };
  });
  return {locations: [...locationsByKey.values()], taps};
}
