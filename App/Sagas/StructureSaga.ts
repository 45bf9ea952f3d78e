import {call, select} from 'typed-redux-saga';
import {v4 as createId} from 'uuid';

import {loadTapDeletion} from '../Database/DeletionRepository';
import {findNode, flattenTree, type LocationNode} from '../Models/LocationTree';
import {createDelete, createUpdate} from '../Models/RecordChange';
import type {Location} from '../Models/Records';
import {
  buildBatchInserts,
  buildDuplicateInserts,
  buildMoveUpdates,
} from '../Models/StructureChanges';
import {selectLocationTree} from '../Stores/OpenProject/Selectors';
import {StructureActions} from '../Stores/Structure/Actions';
import {takeRequest, type Saga} from './Effects';
import {saveChanges} from './OpenProjectSaga';
import type {UserContext} from './UserContext';

export function* watchStructure(context: UserContext): Saga {
  const {services} = context;

  yield* takeRequest(services, StructureActions.addLocations, function* (batch) {
    const tree = yield* select(selectLocationTree);
    yield* saveChanges(context, batch.projectId, buildBatchInserts(tree, batch, createId));
  });

  yield* takeRequest(services, StructureActions.renameLocation, function* ({location, name}) {
    // Any write to a location would reopen a completed project.
    if (name !== location.name) {
      yield* saveChanges(context, location.projectId, [
        createUpdate('location', location.id, {name}),
      ]);
    }
  });

  yield* takeRequest(services, StructureActions.duplicateLocation, function* ({location, name}) {
    const tree = yield* select(selectLocationTree);
    const changes = buildDuplicateInserts(tree, getNode(tree, location), name, createId);
    yield* saveChanges(context, location.projectId, changes);
  });

  yield* takeRequest(services, StructureActions.deleteLocation, function* (location) {
    const nodes = flattenTree([getNode(yield* select(selectLocationTree), location)]);
    const tapIds = nodes.flatMap(node => node.taps.map(tap => tap.id));
    yield* saveChanges(context, location.projectId, [
      ...nodes.map(node => createDelete('location', node.location.id)),
      ...(yield* call(loadTapDeletion, context.database, tapIds)),
    ]);
  });

  yield* takeRequest(services, StructureActions.move, function* ({projectId, ...move}) {
    const tree = yield* select(selectLocationTree);
    yield* saveChanges(context, projectId, buildMoveUpdates(tree, move));
  });
}

function getNode(tree: LocationNode[], location: Location): LocationNode {
  const node = findNode(tree, location.id);
  if (!node) {
    throw new Error(`location ${location.id} is not in the open project`);
  }
  return node;
}
