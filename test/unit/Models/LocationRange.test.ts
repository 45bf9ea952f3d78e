import {
  buildTapTemplates,
  listRangeNames,
  locationRangeSchema,
} from '../../../App/Models/LocationRange';

it.each([
  ['Room', '101', '103', ['Room 101', 'Room 102', 'Room 103']],
  ['Room', '009', '10', ['Room 009', 'Room 010']],
  ['Room', '9', '10', ['Room 9', 'Room 10']],
  [' Room ', ' 0 ', '0', ['Room 0']],
  ['Room 1.', '01', '02', ['Room 1.01', 'Room 1.02']],
  ['', '7', '7', ['7']],
])('names "%s" from %s to %s', (prefix, first, last, expectedNames) => {
  expect(listRangeNames(locationRangeSchema.parse({prefix, first, last}))).toEqual(expectedNames);
});

it.each([
  ['1', '500', []],
  ['1', '501', ['addMany.error.tooMany']],
  ['2', '1', ['addMany.error.reversed']],
  ['', '5', ['addMany.error.number']],
  ['-1', '5', ['addMany.error.number']],
  ['1', '1.5', ['addMany.error.number']],
  ['1', '1e2', ['addMany.error.number']],
])('validates the range "%s" to "%s" with the errors %j', (first, last, expectedErrors) => {
  const issues = locationRangeSchema.safeParse({prefix: 'Room', first, last}).error?.issues ?? [];

  expect(issues.map(issue => issue.message)).toEqual(expectedErrors);
});

it('numbers the labels only of a type with several taps', () => {
  const counts = {washbasin: 2, shower: 1, kitchenSink: 0, other: 0};

  const labels = buildTapTemplates(counts, type => type).map(tap => tap.label);

  expect(labels).toEqual(['washbasin 1', 'washbasin 2', 'shower']);
});
