import {buildReportData} from '../../../App/Reports/ReportData';
import {computeResultsHash} from '../../../App/Reports/ResultsHash';
import {
  buildPhotos,
  buildReportSample,
  prependFailedAttempt,
  SAMPLE_PROFILE,
  type ReportSample,
} from '../../support/ReportSamples';

type Edit = (sample: ReportSample) => unknown;

function computeHashAfter(edit?: Edit): string {
  const sample = buildReportSample({tapCount: 3, statuses: ['passed', 'passed', 'skipped']});
  sample.photos = buildPhotos(sample.taps[0], 2);
  edit?.(sample);
  return computeResultsHash(buildReportData(sample));
}

describe('computeResultsHash', () => {
  it.each<[string, Edit]>([
    ['another attempt', ({runs}) => runs.push(prependFailedAttempt(runs[0]))],
    ['a deleted skip', ({skips}) => skips.pop()],
    ['a deleted tap', ({taps}) => taps.pop()],
    ['a renamed tap', ({taps}) => (taps[0].label = 'Basin left')],
    ['a renamed location', ({locations}) => (locations[0].name = 'Annex')],
    ['a note', ({taps}) => (taps[0].notes = 'Aerator replaced')],
    ['a deleted photo', ({photos}) => photos.pop()],
    ['a closing answer', ({project}) => (project.heaterReset = true)],
    ['the project name', ({project}) => (project.name = 'Annex')],
    ['the customer', ({project}) => (project.customerName = 'Other customer')],
    ['the address', ({project}) => (project.street = 'Other street 1')],
    ['a contact', ({contacts}) => (contacts[0].phone = '0561 111111')],
    ['the company', sample => (sample.profile = {...SAMPLE_PROFILE, company: 'Other company'})],
    ['the technician', sample => (sample.profile = {...SAMPLE_PROFILE, displayName: 'Apprentice'})],
  ])('changes with %s', (_title, edit) => {
    expect(computeHashAfter(edit)).not.toBe(computeHashAfter());
  });

  it.each<[string, Edit]>([
    ['the row order', ({taps, runs, photos}) => [taps.reverse(), runs.reverse(), photos.reverse()]],
    ['whether a photo is downloaded', ({photos}) => (photos[0].localUri = null)],
    ['the local logo path', sample => (sample.profile = {...SAMPLE_PROFILE, logoUri: 'logo.png'})],
    ['archiving', ({project}) => (project.status = 'archived')],
  ])('does not depend on %s', (_title, edit) => {
    expect(computeHashAfter(edit)).toBe(computeHashAfter());
  });
});
