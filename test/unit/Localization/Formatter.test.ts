import {createFormatter, formatDuration, formatTime} from '../../../App/Localization/Formatter';

it.each([
  ['en', 70.4, '70.4\u00A0°C'],
  ['de', 70.4, '70,4\u00A0°C'],
  ['de', 72, '72,0\u00A0°C'],
  ['en', -4.2, '−4.2\u00A0°C'],
] as const)('formats in %s the temperature %d', (language, tempC, expected) => {
  expect(createFormatter(language).formatTemperature(tempC)).toBe(expected);
});

it.each([
  ['en', '12 Jan 2027'],
  ['de', '12.01.2027'],
] as const)('formats a date in %s at the site offset', (language, expected) => {
  expect(createFormatter(language).formatDate(Date.UTC(2027, 0, 11, 23, 30), 60)).toBe(expected);
});

it('formats a time at the site offset', () => {
  expect(formatTime(Date.UTC(2026, 6, 1, 18, 0), 120)).toBe('20:00');
});

it.each([
  [0, '0:00'],
  [68_999, '1:08'],
  [900_000, '15:00'],
])('formats %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
