import type {RootState} from '../RootState';

export const selectLatestNotice = (state: RootState) => state.notice.latest;
