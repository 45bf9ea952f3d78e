import type {Location} from '../../Models/Records';
import type {LocationBatch, Move} from '../../Models/StructureChanges';
import {createRequest} from '../Request';

/** Each request changes the open project in one transaction. */
export const StructureActions = {
  addLocations: createRequest<LocationBatch>('structure/addLocations'),
  renameLocation: createRequest<{location: Location; name: string}>('structure/renameLocation'),
  duplicateLocation: createRequest<{location: Location; name: string}>(
    'structure/duplicateLocation',
  ),
  deleteLocation: createRequest<Location>('structure/deleteLocation'),
  move: createRequest<Move & {projectId: string}>('structure/move'),
};
