import type {Language, Photo, Profile, ProjectContents, Report, RunHeader} from './Records';

/** All that a report is built from, except readings and image files. */
export type ReportRecords = ProjectContents<RunHeader> & {photos: Photo[]; profile: Profile | null};

export type MissingImages = {photoCount: number; isLogoMissing: boolean};

/** `viewUri` is the absolute URI of the file, and null until a pulled report is downloaded. */
export type SavedReport = Report & {viewUri: string | null; isOutdated: boolean};

export type ReportOverview = {
  /** Newest first. */
  reports: SavedReport[];
  missingImages: MissingImages;
  isProfileIncomplete: boolean;
};

export function hasMissingImages({photoCount, isLogoMissing}: MissingImages): boolean {
  return photoCount > 0 || isLogoMissing;
}

/** The newest report in `language`, else the newest of all. */
export function getReportToShare(
  reports: SavedReport[],
  language: Language,
): SavedReport | undefined {
  return reports.find(report => report.language === language) ?? reports[0];
}
