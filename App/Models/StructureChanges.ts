import {renumberName} from './LocationNames';
import {findNode, flattenTree, getNextSortIndex, type LocationNode} from './LocationTree';
import {createInsert, createUpdate, type RecordChange} from './RecordChange';
import {LOCATION_KINDS, type Location, type LocationKind, type Tap} from './Records';
import {MAX_NAME_LENGTH} from './TextSchemas';

export type CreateId = () => string;

export type TapTemplate = Pick<Tap, 'label' | 'type'>;

/** New sibling locations, each with the same taps. */
export type LocationBatch = Pick<Location, 'projectId' | 'parentId' | 'kind'> & {
  names: string[];
  taps: TapTemplate[];
};

export type Move = {entity: 'location' | 'tap'; id: string; offset: -1 | 1};

/** Levels are optional, so a location takes every kind below its own. Null is the project. */
export function listChildKinds(parentKind: LocationKind | null): LocationKind[] {
  return LOCATION_KINDS.slice(parentKind ? LOCATION_KINDS.indexOf(parentKind) + 1 : 0);
}

/** The locations directly under `parentId` in display order. Null is the project. */
export function listChildLocations(tree: LocationNode[], parentId: string | null): Location[] {
  const nodes = parentId === null ? tree : (findNode(tree, parentId)?.children ?? []);
  return nodes.map(node => node.location);
}

export function buildBatchInserts(
  tree: LocationNode[],
  {names, taps, ...fields}: LocationBatch,
  createId: CreateId,
): RecordChange[] {
  const firstSortIndex = getNextSortIndex(listChildLocations(tree, fields.parentId));
  return names.flatMap((name, index) => {
    const location = {...fields, id: createId(), name, sortIndex: firstSortIndex + index};
    return buildLocationInserts(location, taps, createId);
  });
}

/** Copies `source` and its descendants to the end of its siblings, without results or notes. */
export function buildDuplicateInserts(
  tree: LocationNode[],
  source: LocationNode,
  name: string,
  createId: CreateId,
): RecordChange[] {
  const sortIndex = getNextSortIndex(listChildLocations(tree, source.location.parentId));
  return buildCopyInserts(source, {name, sortIndex}, createId, descendantName =>
    renumberName(descendantName, source.location, name).slice(0, MAX_NAME_LENGTH),
  );
}

/** Copies the whole tree into another project, without results or notes. */
export function buildTreeCopyInserts(
  tree: LocationNode[],
  projectId: string,
  createId: CreateId,
): RecordChange[] {
  return tree.flatMap((node, sortIndex) =>
    buildCopyInserts(node, {projectId, sortIndex}, createId, name => name),
  );
}

/** Swaps a record with its neighbour. Empty at either end of the siblings. */
export function buildMoveUpdates(tree: LocationNode[], {entity, id, offset}: Move): RecordChange[] {
  const siblingGroups: (Location | Tap)[][] = [
    listChildLocations(tree, null),
    ...flattenTree(tree).flatMap(node => [node.taps, node.children.map(child => child.location)]),
  ];
  const siblings = [...(siblingGroups.find(group => group.some(item => item.id === id)) ?? [])];
  const index = siblings.findIndex(sibling => sibling.id === id);
  if (!siblings[index + offset]) {
    return [];
  }
  siblings.splice(index + offset, 0, ...siblings.splice(index, 1));
  // Renumbering all siblings also resolves equal sortIndex values from two devices.
  return siblings.flatMap((sibling, sortIndex) =>
    sibling.sortIndex === sortIndex ? [] : [createUpdate(entity, sibling.id, {sortIndex})],
  );
}

function buildCopyInserts(
  node: LocationNode,
  overrides: Partial<Location>,
  createId: CreateId,
  getDescendantName: (name: string) => string,
): RecordChange[] {
  const copy = {...node.location, ...overrides, id: createId()};
  const descendantInserts = node.children.flatMap((child, sortIndex) => {
    const name = getDescendantName(child.location.name);
    const fields = {projectId: copy.projectId, parentId: copy.id, name, sortIndex};
    return buildCopyInserts(child, fields, createId, getDescendantName);
  });
  return [...buildLocationInserts(copy, node.taps, createId), ...descendantInserts];
}

function buildLocationInserts(
  location: Location,
  taps: TapTemplate[],
  createId: CreateId,
): RecordChange[] {
  const {projectId, id: locationId} = location;
  return [
    createInsert('location', location),
    ...taps.map(({label, type}, sortIndex) =>
      createInsert('tap', {
        id: createId(),
        projectId,
        locationId,
        label,
        type,
        notes: '',
        sortIndex,
      }),
    ),
  ];
}
