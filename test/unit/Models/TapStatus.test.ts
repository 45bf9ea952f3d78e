import type {RunHeader, Skip} from '../../../App/Models/Records';
import {getTapStatus, groupHistoryByTap} from '../../../App/Models/TapStatus';

type Entry = [outcome: 'passed' | 'failed' | 'aborted' | 'skip', sortTimestamp: number];

function getStatusOf(entries: Entry[]) {
  const records = entries.map(([result, sortTimestamp], index) => ({
    id: String(index),
    tapId: 'tap',
    result,
    sortTimestamp,
  }));
  const runs = records.filter(({result}) => result !== 'skip') as RunHeader[];
  const skips = records.filter(({result}) => result === 'skip') as unknown as Skip[];
  return getTapStatus(groupHistoryByTap(runs, skips).get('tap'));
}

// prettier-ignore
it.each<[string, string, Entry[]]>([
  ['pending', 'no history', []],
  ['pending', 'only an aborted run', [['aborted', 1]]],
  ['passed', 'a pass after a failure', [['failed', 1], ['passed', 2]]],
  ['failed', 'a failure after a pass', [['failed', 2], ['passed', 1]]],
  ['passed', 'an aborted run after a pass', [['passed', 1], ['aborted', 2]]],
  ['skipped', 'a skip after a pass', [['passed', 1], ['skip', 2]]],
  ['passed', 'a pass after a skip', [['skip', 1], ['passed', 2]]],
  ['failed', 'a failure and a pass at the same time', [['failed', 1], ['passed', 1]]],
  ['skipped', 'a skip and a pass at the same time', [['skip', 1], ['passed', 1]]],
])('is %s with %s', (expectedStatus, _name, entries) => {
  expect(getStatusOf(entries)).toBe(expectedStatus);
});
