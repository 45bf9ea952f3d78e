import {
  getSignalStrength,
  isBatteryLow,
  isReadingStale,
  mergeDiscoveredProbe,
  normalizeProbeText,
} from '../../../App/Models/Probe';

const createProbe = (id: string, rssiDbm: number | null) => ({id, name: id, rssiDbm});

it.each([
  [19, true],
  [20, false],
  [null, false],
])('isBatteryLow at %s percent is %s', (batteryPct, expected) => {
  expect(isBatteryLow({batteryPct})).toBe(expected);
});

it.each([
  [{monotonicMs: 5000, wallMs: 5000}, false],
  [{monotonicMs: 5001, wallMs: 5001}, true],
  [{monotonicMs: 1000, wallMs: 120_000}, true],
])('isReadingStale after %j is %s', (now, expected) => {
  expect(isReadingStale({monotonicMs: 0, wallMs: 0}, now)).toBe(expected);
});

it.each([
  [-65, 'strong'],
  [-66, 'medium'],
  [-81, 'weak'],
])('rates %i dBm as %s', (rssiDbm, expected) => {
  expect(getSignalStrength(rssiDbm)).toBe(expected);
});

it('removes the padding and control characters of a text', () => {
  expect(normalizeProbeText(' 1.4\n.2 \0\0')).toBe('1.4.2');
});

describe('mergeDiscoveredProbe', () => {
  const probes = [createProbe('near', -50), createProbe('far', -80)];

  it('sorts a new probe in by signal strength', () => {
    const merged = mergeDiscoveredProbe(probes, createProbe('new', -60));

    expect(merged.map(({id}) => id)).toEqual(['near', 'new', 'far']);
  });

  it('updates a known probe at its index', () => {
    const movedProbe = createProbe('far', -40);

    expect(mergeDiscoveredProbe(probes, movedProbe)).toEqual([probes[0], movedProbe]);
  });

  it.each([-53, null])('returns the same array for the insignificant RSSI %s', rssiDbm => {
    expect(mergeDiscoveredProbe(probes, createProbe('near', rssiDbm))).toBe(probes);
  });
});
