import {loadNextHistoryPosition} from '../../../App/Database/RunRepository';
import {systemClock} from '../../../App/Services/Clock';
import {createTestDatabase, seedProject} from '../../support/TestDatabase';

async function createFixture(wallMs: number) {
  const clock = {...systemClock, getInstant: () => ({monotonicMs: 0, wallMs})};
  const database = await createTestDatabase(clock);
  return {
    database,
    ...(await seedProject(database, {tapCount: 3, statuses: ['passed', 'skipped']})),
  };
}

it('starts a tap without history at attempt 1 and the current time', async () => {
  const {database, taps} = await createFixture(5000);
  expect(await loadNextHistoryPosition(database, taps[2].id)).toEqual({
    attemptNo: 1,
    sortTimestamp: 5000,
  });
});

it('sorts after the latest run when the clock is behind', async () => {
  const {database, taps, runs} = await createFixture(5000);
  expect(await loadNextHistoryPosition(database, taps[0].id)).toEqual({
    attemptNo: 2,
    sortTimestamp: runs[0].sortTimestamp + 1,
  });
});

it('sorts after a skip without counting it as an attempt', async () => {
  const {database, taps, skips} = await createFixture(5000);
  expect(await loadNextHistoryPosition(database, taps[1].id)).toEqual({
    attemptNo: 1,
    sortTimestamp: skips[0].sortTimestamp + 1,
  });
});
