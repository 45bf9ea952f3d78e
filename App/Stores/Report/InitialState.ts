import type {Language} from '../../Models/Records';
import type {ReportOverview} from '../../Models/ReportOverview';

export type ReportTarget = {projectId: string; language: Language};

export type ReportPreview =
  | {status: 'loading' | 'error'}
  | {status: 'ready'; uri: string; shownPageCount: number; pageCount: number};

export type ReportGeneration =
  {step: 'collecting'; progress: number} | {step: 'printing'; pageCount: number} | {step: 'failed'};

export type ReportState = {
  /** What the Report screen shows; null while it is closed. */
  target: ReportTarget | null;
  overview: ReportOverview | null;
  hasLoadFailed: boolean;
  preview: ReportPreview;
  /** Outlives the screen, so that a user who returns sees the progress or the failure. */
  generationByProjectId: Record<string, ReportGeneration>;
};

export const INITIAL_REPORT_STATE: ReportState = {
  target: null,
  overview: null,
  hasLoadFailed: false,
  preview: {status: 'loading'},
  generationByProjectId: {},
};
