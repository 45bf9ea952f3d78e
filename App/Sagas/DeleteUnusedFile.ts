import type {Services} from '../Services/Services';

/** Never rejects: no record refers to `path`, so a failure costs only storage. */
export async function deleteUnusedFile({fileStore, crashReporter}: Services, path: string) {
  try {
    await fileStore.deletePath(path);
  } catch (error) {
    crashReporter.recordError('app', error);
  }
}
