import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type RouteParams = {
  SignIn: undefined;
  PasswordReset: {email: string};
  Projects: undefined;
  /** Without `projectId` it creates a project. */
  ProjectEditor: {projectId?: string};
  ProjectDetail: {projectId: string};
  AddMany: {projectId: string; parentId: string | null};
  /** With `locationId` it creates a tap there. */
  TapEditor: {projectId: string; tapId: string} | {projectId: string; locationId: string};
  Camera: {projectId: string; tapId: string};
  PhotoViewer: {projectId: string; tapId: string; photoId: string};
  Device: undefined;
  /** Starts at `tapId`, with the taps under `locationId`, or with the first pending tap. */
  RunWizard: {projectId: string; tapId?: string; locationId?: string};
  Report: {projectId: string};
  ReportViewer: {projectId: string; reportId: string};
  Settings: undefined;
  ProfileEditor: undefined;
  DeleteAccount: undefined;
  SyncStatus: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export type Navigation = ScreenProps<keyof RouteParams>['navigation'];
