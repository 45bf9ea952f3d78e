export type ProjectListState = object;

export const INITIAL_PROJECT_LIST_STATE: ProjectListState = {};
