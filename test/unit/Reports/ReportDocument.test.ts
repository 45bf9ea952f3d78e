import fc from 'fast-check';

import {sumHeights} from '../../../App/Reports/Layout/Boxes';
import {CONTENT_HEIGHT_PX} from '../../../App/Reports/Layout/Styles';
import {buildReportData} from '../../../App/Reports/ReportData';
import {layOutReport} from '../../../App/Reports/ReportDocument';
import {buildMaximalSample} from '../../support/ReportSamples';

describe('layOutReport', () => {
  it('plans no page taller than the content area for texts of maximum length', () => {
    const patterns = fc.string({unit: fc.constantFrom(...'Wi \n水'), minLength: 1});
    fc.assert(
      fc.property(patterns, fc.constantFrom('en', 'de'), (pattern, language) => {
        const sample = buildMaximalSample(pattern);

        const {pages} = layOutReport(buildReportData(sample), language, 0);

        const heightsPx = pages.map(page => sumHeights(page.content));
        expect(Math.max(...heightsPx)).toBeLessThanOrEqual(CONTENT_HEIGHT_PX);
      }),
      {seed: 70, numRuns: 25, examples: [['水', 'de']]},
    );
  });
});
