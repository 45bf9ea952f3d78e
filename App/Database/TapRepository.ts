import type {Photo, Run} from '../Models/Records';
import {selectRecords} from './SelectRecords';
import type {UserDatabase} from './UserDatabase';

/** Oldest first. */
export function loadTapPhotos(database: UserDatabase, tapId: string): Promise<Photo[]> {
  return selectRecords(database, 'photo', 'tapId = ? ORDER BY takenAt, id', [tapId]);
}

export function loadFinishedTapRuns(database: UserDatabase, tapId: string): Promise<Run[]> {
  return selectRecords(database, 'run', "tapId = ? AND result != 'running'", [tapId]);
}
