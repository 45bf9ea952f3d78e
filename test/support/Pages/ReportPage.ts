import {screen} from '@testing-library/react-native';

import {selectRecords} from '../../../App/Database/SelectRecords';
import {writeRecords} from '../../../App/Database/WriteRecords';
import {getThumbnailPath} from '../../../App/Models/MediaPaths';
import {buildReportSample, createReportInserts, extractPageTexts} from '../ReportSamples';
import {createTestDevice, startApp, type TestDevice} from '../TestApp';

export const THUMBNAIL_BYTES = Buffer.from('thumbnail');

/** Seeds `sample` with a thumbnail for each downloaded photo, and opens its Report screen. */
export async function openReportPage(sample = buildReportSample(), givenDevice?: TestDevice) {
  const device = givenDevice ?? (await createTestDevice());
  const {fileStore} = device.services;
  const projectId = sample.project.id;
  await writeRecords(device.database, null, createReportInserts(sample));
  for (const {localUri} of sample.photos) {
    if (localUri) {
      fileStore.files.set(getThumbnailPath(localUri), THUMBNAIL_BYTES);
    }
  }
  const app = await startApp(device);
  await app.navigateTo('Report', {projectId});

  return {
    ...app,
    sample,
    loadReports: () => selectRecords(app.database, 'report', 'projectId = ?', [projectId]),

    /** The pages that the PDF view with this label shows. */
    getViewedPages(label: string | RegExp = 'Preview of the report') {
      const uri = screen.getByLabelText(label).props.testID;
      return extractPageTexts(fileStore.readUri(uri).toString());
    },

    listPdfPaths: () => [...fileStore.files.keys()].filter(path => path.endsWith('.pdf')),
  };
}
