import type {Run} from '../../../App/Models/Records';
import {
  buildMaximalSample,
  buildPhotos,
  buildReportSample,
  extractPageTexts,
  prependFailedAttempt,
  renderSampleHtml,
  type ReportSample,
} from '../../support/ReportSamples';

const SUMMER_EVENING_MS = Date.UTC(2026, 6, 1, 18, 0);
const CLOCK_CHANGE_MS = Date.UTC(2026, 9, 25, 1, 0);
const HOUR_MS = 3_600_000;

const getPages = (sample: ReportSample) => extractPageTexts(renderSampleHtml(sample));
const getText = (sample: ReportSample) => getPages(sample).join(' ');

function moveRun(run: Run, logStartAt: number, utcOffsetMinutes: number) {
  const logEndAt = logStartAt + 180_000;
  Object.assign(run, {startedWaitAt: logStartAt, logStartAt, logEndAt, utcOffsetMinutes});
}

describe('rows', () => {
  it('groups the taps by location in tree order', () => {
    const sample = buildReportSample({tapCount: 3});
    sample.taps.reverse();
    sample.locations.reverse();

    expect(getText(sample)).toMatch(
      /Section A › Floor 1 › Room 101 Washbasin .+ Shower .+ › Room 102 Washbasin/,
    );
  });

  it('prints an earlier attempt with its reason and statistics', () => {
    const sample = buildReportSample({tapCount: 1});
    sample.runs.push(prependFailedAttempt(sample.runs[0]));

    expect(getText(sample)).toMatch(
      /Washbasin ✓ Passed .+ Attempt 1 ✕ Failed .+ Fell to (\S+) °C after 1:\d\d\smin \1 7\d\.\d 7\d\.\d/,
    );
  });

  it.each([
    [1000, 70, /Not yet steadily above 70\s°C/],
    [1000, 69.6, /Fell to 69.6\s°C after 0:01\smin/],
    [16_000, 70, /Fell to 70.0\s°C after 0:16\smin/],
  ])('explains a failure after %d ms at %d °C as %s', (durationMs, minC, expectedReason) => {
    const sample = buildReportSample({tapCount: 1, statuses: ['failed']});
    const [run] = sample.runs;
    Object.assign(run, {minC, logEndAt: run.logStartAt! + durationMs});

    expect(getText(sample)).toMatch(expectedReason);
  });

  it('prints an earlier skip with its reason', () => {
    const sample = buildReportSample({statuses: ['skipped', 'passed']});
    sample.skips[0].tapId = sample.taps[1].id;

    expect(getText(sample)).toContain('Earlier – Skipped 8 Jan, 08:00:00 No access');
  });

  it('keeps a tap pending whose only attempt was aborted', () => {
    const sample = buildReportSample({tapCount: 1});
    Object.assign(sample.runs[0], {result: 'aborted', failReason: 'userStopped'});

    expect(getText(sample)).toMatch(/○ Pending Attempt 1 ■ Aborted .+ Stopped by the technician/);
  });

  it('prints dashes for a run that never logged', () => {
    const sample = buildReportSample({tapCount: 1, statuses: ['failed']});
    const emptyLog = {logStartAt: null, logEndAt: null, minC: null, meanC: null, maxC: null};
    Object.assign(sample.runs[0], emptyLog, {failReason: 'timeoutHeating'});

    expect(getText(sample)).toContain('08:00:00 70 °C not reached in 15 minutes – – –');
  });

  it('marks the simulated run only', () => {
    const sample = buildReportSample();
    sample.runs[1].isSimulated = true;

    expect(getText(sample)).toMatch(/Washbasin ✓ Passed 8 Jan.+Shower ✓ Passed Simulated 8 Jan/);
  });

  it("names each run's probe when several were used", () => {
    const sample = buildReportSample();
    Object.assign(sample.runs[1], {probeName: 'Spare', probeSerial: '77'});

    expect(getPages(sample)[1]).toMatch(/Washbasin .+ Probe 24061187 .+ Shower .+ Spare, S\/N 77/);
  });

  it('prints a label of 200 characters in full', () => {
    const sample = buildReportSample({tapCount: 1});
    sample.taps[0].label = `${'Basin '.repeat(32)}leftmost`;

    expect(getText(sample)).toContain(`Tap: ${sample.taps[0].label}`);
  });

  it('draws one curve for each run', () => {
    expect(renderSampleHtml(buildReportSample()).match(/<svg/g)).toHaveLength(2);
  });

  it.each(['MIN °C', 'MITTEL °C', 'MAX °C', '✕ Nicht bestanden', 'Handwaschbecken'])(
    'keeps "%s" on one line',
    text => {
      const sample = buildReportSample({statuses: ['failed']});
      sample.taps[0].label = 'Handwaschbecken';

      const lines = renderSampleHtml(sample, 'de').split('<section')[2].split(/<.*?>/);

      expect(lines).toContain(text);
    },
  );

  it('writes German dates and decimals', () => {
    expect(extractPageTexts(renderSampleHtml(buildReportSample(), 'de'))[1]).toMatch(
      /✓ Bestanden 08\.01\., 08:00:45 – 08:03:45 70,\d 7\d,\d 7\d,\d/,
    );
  });
});

describe('times', () => {
  it('prints a run at 20:00 German summer time as 20:00 in a report made in winter', () => {
    const sample = buildReportSample({tapCount: 1});
    moveRun(sample.runs[0], SUMMER_EVENING_MS, 120);

    expect(getText(sample)).toMatch(/Times are local \(UTC\+2\).+1 Jul, 20:00:00 – 20:03:00 7/);
  });

  it('gives each time its offset when the clocks changed during the job', () => {
    const sample = buildReportSample();
    moveRun(sample.runs[0], CLOCK_CHANGE_MS - HOUR_MS / 2, 120);
    moveRun(sample.runs[1], CLOCK_CHANGE_MS + HOUR_MS / 2, 60);

    expect(getText(sample)).toMatch(
      /02:30:00 – 02:33:00 \(UTC\+2\).+02:30:00 – 02:33:00 \(UTC\+1\)/,
    );
  });

  it('gives a skip the offset of the nearest run', () => {
    const sample = buildReportSample({tapCount: 3, statuses: ['passed', 'passed', 'skipped']});
    moveRun(sample.runs[0], CLOCK_CHANGE_MS - 48 * HOUR_MS, 120);
    moveRun(sample.runs[1], CLOCK_CHANGE_MS + 9 * HOUR_MS, 60);
    sample.skips[0].skippedAt = CLOCK_CHANGE_MS + 8 * HOUR_MS;

    expect(getText(sample)).toContain('Skipped 25 Oct, 10:00:00 (UTC+1)');
  });

  it("gives a skip the phone's offset when there is no run", () => {
    const sample = buildReportSample({tapCount: 1, statuses: ['skipped']});
    sample.skips[0].skippedAt = new Date(2027, 0, 8, 14, 15).getTime();

    expect(getText(sample)).toContain('Skipped 8 Jan, 14:15:00');
  });

  it("takes the date range from the site's calendar", () => {
    const sample = buildReportSample();
    moveRun(sample.runs[0], SUMMER_EVENING_MS, 120);
    moveRun(sample.runs[1], SUMMER_EVENING_MS + 5 * HOUR_MS, 120);

    expect(getText(sample)).toContain('CARRIED OUT 1 Jul – 2 Jul 2026');
  });

  it('adds the year to each date when the job spans two', () => {
    const sample = buildReportSample();
    moveRun(sample.runs[0], Date.UTC(2026, 11, 30, 9), 60);

    expect(getText(sample)).toMatch(/30 Dec 2026 – 8 Jan 2027.+30 Dec 2026, 10:00:00/);
  });
});

describe('user text', () => {
  it('prints a note with markup as text', () => {
    const sample = buildReportSample();
    sample.taps[0].notes = '<b>Hot</b> & </td>';

    expect(getText(sample)).toContain('Note: &lt;b&gt;Hot&lt;/b&gt; &amp; &lt;/td&gt;');
  });

  it('lets no field open an element', () => {
    expect(renderSampleHtml(buildMaximalSample('<script>'))).not.toContain('<script');
  });

  it('does not expand translation syntax', () => {
    const sample = buildReportSample();
    sample.runs[0].technicianName = '$t(common.add) {{names}}';

    expect(getText(sample)).toContain('$t(common.add) {{names}}');
  });
});

describe('page breaks', () => {
  it('repeats the table header and numbers every page', () => {
    const pages = getPages(buildReportSample({tapCount: 60}));

    expect(pages.slice(1)).toEqual(
      [2, 3, 4, 5].map(pageNumber =>
        expect.stringMatching(`^Measurements TAP STATUS .+ Page ${pageNumber} of 5$`),
      ),
    );
  });

  it('keeps a tap and its photos on one page', () => {
    const sample = buildReportSample({tapCount: 30});
    sample.photos = sample.taps.flatMap(tap => buildPhotos(tap, 1));

    const pages = getPages(sample).slice(1);

    const countMatches = (pattern: RegExp) => pages.map(page => page.match(pattern)?.length);
    expect(countMatches(/Photo missing/g)).toEqual(countMatches(/✓ Passed/g));
  });

  it('continues a long note under its location and tap, with every line', () => {
    const sample = buildReportSample({tapCount: 1});
    const lines = Array.from({length: 400}, (_, index) => `line-${index}`);
    sample.taps[0].notes = lines.join('\n');

    const pages = getPages(sample);

    expect(pages[2]).toContain('Room 101 (continued) Washbasin (continued) line-');
    expect(pages.join(' ').match(/line-\d+/g)).toEqual(lines);
  });
});
