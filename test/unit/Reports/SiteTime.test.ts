import {formatUtcOffset} from '../../../App/Reports/SiteTime';

describe('formatUtcOffset', () => {
  it.each([
    [0, 'UTC'],
    [60, 'UTC+1'],
    [345, 'UTC+5:45'],
    [-210, 'UTC−3:30'],
  ])('formats %i minutes as %s', (utcOffsetMinutes, expectedText) => {
    expect(formatUtcOffset(utcOffsetMinutes)).toBe(expectedText);
  });
});
