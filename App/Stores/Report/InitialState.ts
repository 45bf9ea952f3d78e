export type ReportState = object;

export const INITIAL_REPORT_STATE: ReportState = {};
