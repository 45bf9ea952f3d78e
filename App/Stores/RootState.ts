import type {NoticeState} from './Notice/InitialState';
import type {OpenProjectState} from './OpenProject/InitialState';
import type {PhoneState} from './Phone/InitialState';
import type {ProbeState} from './Probe/InitialState';
import type {ProfileState} from './Profile/InitialState';
import type {ProjectListState} from './ProjectList/InitialState';
import type {ReportState} from './Report/InitialState';
import type {SessionState} from './Session/InitialState';
import type {SettingsState} from './Settings/InitialState';
import type {SyncState} from './Sync/InitialState';
import type {TapState} from './Tap/InitialState';
import type {WizardState} from './Wizard/InitialState';

export type RootState = {
  notice: NoticeState;
  openProject: OpenProjectState;
  phone: PhoneState;
  probe: ProbeState;
  profile: ProfileState;
  projectList: ProjectListState;
  report: ReportState;
  session: SessionState;
  settings: SettingsState;
  sync: SyncState;
  tap: TapState;
  wizard: WizardState;
};
