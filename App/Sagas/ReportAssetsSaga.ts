import chunk from 'lodash/chunk';
import {call} from 'typed-redux-saga';

import {loadReadings} from '../Database/ReportRepository';
import {listAssetKeys, type ReportAssets} from '../Reports/Layout/Boxes';
import type {ReportDocument} from '../Reports/ReportDocument';
import type {Services} from '../Services/Services';
import type {Saga} from './Effects';
import type {UserContext} from './UserContext';

const PAGES_PER_BATCH = 5;

/**
 * Loads the readings and images of the document's pages. An unreadable image is left out.
 *
 * @param onProgress Receives a fraction from 0 to 1 after each batch.
 */
export function* loadReportAssets(
  {database, services}: UserContext,
  {pages}: ReportDocument,
  onProgress?: (progress: number) => Saga<unknown>,
): Saga<ReportAssets> {
  const assets: ReportAssets = {readingsByRunId: new Map(), base64ByPath: new Map()};
  const batches = chunk(pages, PAGES_PER_BATCH);
  for (const [index, batch] of batches.entries()) {
    const {runIds, imagePaths} = listAssetKeys(batch.flatMap(page => page.content));
    const readings = yield* call(loadReadings, database, runIds);
    const images = yield* call(readImages, services, imagePaths);
    readings.forEach((runReadings, runId) => assets.readingsByRunId.set(runId, runReadings));
    images.forEach(([path, base64]) => assets.base64ByPath.set(path, base64));
    if (onProgress) {
      yield* onProgress((index + 1) / batches.length);
    }
  }
  return assets;
}

async function readImages({fileStore}: Services, paths: string[]) {
  const results = await Promise.allSettled(
    paths.map(async path => [path, await fileStore.readBase64(path)] as const),
  );
  return results.flatMap(result => (result.status === 'fulfilled' ? [result.value] : []));
}
