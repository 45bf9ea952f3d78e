import type {TapStatus} from '../../../App/Models/TapStatus';
import {
  buildContact,
  buildReportSample,
  extractPageTexts,
  renderSampleHtml,
  SAMPLE_PROFILE,
  type ReportSample,
} from '../../support/ReportSamples';

const getPages = (sample: ReportSample) => extractPageTexts(renderSampleHtml(sample));
const getFirstPage = (sample: ReportSample) => getPages(sample)[0];

describe('summary', () => {
  it('says that every tap met the criterion when all passed', () => {
    expect(getFirstPage(buildReportSample())).toContain(
      'Every tap met the criterion 2 of 2 taps flushed above 70 °C for 3 minutes.',
    );
  });

  it.each<[TapStatus, string]>([
    ['failed', '1 tap failed.'],
    ['skipped', '1 tap was skipped.'],
    ['pending', '1 tap is pending.'],
  ])('says "not fully disinfected" when one tap is %s', (status, sentence) => {
    expect(getFirstPage(buildReportSample({statuses: ['passed', status]}))).toContain(
      `System not fully disinfected 1 of 2 taps flushed above 70 °C for 3 minutes. ${sentence}`,
    );
  });

  it('says "not fully disinfected" when there is no tap', () => {
    expect(getFirstPage(buildReportSample({tapCount: 0}))).toContain(
      'System not fully disinfected This project has no taps',
    );
  });

  it('counts a tap as failed when a later attempt failed', () => {
    const sample = buildReportSample({statuses: ['passed', 'failed']});
    sample.runs[1].tapId = sample.taps[0].id;

    expect(getFirstPage({...sample, taps: [sample.taps[0]]})).toContain('0 of 1 tap flushed');
  });

  it.each(['en', 'de'] as const)('makes no statement about legionella in %s', language => {
    expect(renderSampleHtml(buildReportSample(), language)).not.toMatch(/legionell/i);
  });
});

describe('simulated runs', () => {
  it('warns on the first page', () => {
    const sample = buildReportSample();
    sample.runs[1].isSimulated = true;

    expect(getFirstPage(sample)).toContain('Simulated measurements: not valid as proof 1 attempt');
  });

  it('ignores the run of a tap that is not in the tree', () => {
    const sample = buildReportSample();
    sample.runs[1].isSimulated = true;
    sample.taps[1].locationId = 'deleted location';

    expect(getFirstPage(sample)).not.toMatch(/simulated/i);
  });
});

describe('taps that need attention', () => {
  it('lists failed, skipped and pending taps in that order, with their reasons', () => {
    const sample = buildReportSample({tapCount: 3, statuses: ['pending', 'skipped', 'failed']});

    expect(getFirstPage(sample)).toMatch(
      /✕ Failed Fell to .+ – Skipped No access .+ ○ Pending No completed attempt/,
    );
  });

  it('continues on further pages without losing a tap', () => {
    const pages = getPages(buildReportSample({tapCount: 100, statuses: []}));

    expect(pages[1]).toMatch(/^Taps that need attention \(continued\) LOCATION/);
    expect(pages.join(' ').match(/No completed attempt/g)).toHaveLength(100);
  });

  it('leaves the signatures on the first page', () => {
    expect(getFirstPage(buildReportSample({tapCount: 100, statuses: []}))).toMatch(
      /more taps follow from page 2.+Technician: date, signature Customer: date, signature/,
    );
  });
});

describe('details', () => {
  it.each([
    'Example Plumbing Site technician',
    'Care home Lindenhof Lindenallee 8 34117 Kassel',
    'Lindenhof gGmbH Front office, Caretaker 0561 000000 · office@example.com',
    'Probes used Probe 24061187, firmware 1.4.2',
  ])('prints "%s"', text => {
    expect(getFirstPage(buildReportSample())).toContain(text);
  });

  it('names each technician that the runs recorded', () => {
    const sample = buildReportSample();
    sample.runs[0].technicianName = 'Foreman';
    sample.runs[1].technicianName = 'Apprentice';

    expect(getFirstPage(sample)).toContain('Measured by Foreman, Apprentice');
  });

  it.each([
    [true, '✓ Hot water run off'],
    [false, '✕ Not done: Hot water run off'],
    [null, '○ Not answered: Hot water run off'],
  ])('prints the closing answer %s', (hotWaterDrained, text) => {
    expect(getFirstPage(buildReportSample({project: {hotWaterDrained}}))).toContain(text);
  });

  it('prints all contacts on the next page when they do not fit', () => {
    const sample = buildReportSample();
    sample.contacts = Array.from({length: 20}, (_, index) => buildContact('project', index));

    expect(getPages(sample)[1].match(/Front office/g)).toHaveLength(20);
  });

  it('embeds the logo', () => {
    const sample = {...buildReportSample(), profile: {...SAMPLE_PROFILE, logoUri: 'logo.png'}};

    expect(renderSampleHtml(sample, 'en', new Map([['logo.png', 'AAAA']]))).toContain(
      'src="data:image/png;base64,AAAA"',
    );
  });

  it('marks a logo that is not downloaded', () => {
    const sample = {...buildReportSample(), profile: {...SAMPLE_PROFILE, logoKey: 'key'}};

    expect(getFirstPage(sample)).toContain('Logo missing');
  });
});
