import {downsampleReadings} from '../../../../App/Reports/Layout/Graphics';

describe('downsampleReadings', () => {
  const readingTimesMs = Array.from({length: 1801}, (_, index) => index * 100);
  const readingTempsC = readingTimesMs.map(timeMs => (timeMs === 91_300 ? 70.1 : 73));
  const points = downsampleReadings({readingTimesMs, readingTempsC});

  it('keeps a dip of one reading', () => {
    expect(points).toContainEqual({timeMs: 91_300, tempC: 70.1});
  });

  it('keeps the first and last reading', () => {
    expect([points[0].timeMs, points.at(-1)?.timeMs]).toEqual([0, 180_000]);
  });

  it('returns at most 50 points', () => {
    expect(points.length).toBeLessThanOrEqual(50);
  });
});
