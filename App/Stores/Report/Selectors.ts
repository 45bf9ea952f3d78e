import type {RootState} from '../RootState';

export const selectReportTarget = (state: RootState) => state.report.target;
export const selectReportOverview = (state: RootState) => state.report.overview;
export const selectHasReportLoadFailed = (state: RootState) => state.report.hasLoadFailed;
export const selectReportPreview = (state: RootState) => state.report.preview;

export const selectReportGeneration = (state: RootState, projectId: string) =>
  state.report.generationByProjectId[projectId];

export const selectSavedReport = (state: RootState, reportId: string) =>
  state.report.overview?.reports.find(report => report.id === reportId);
