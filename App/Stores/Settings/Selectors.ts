import type {RootState} from '../RootState';

export const selectLanguageSetting = (state: RootState) => state.settings.language;
export const selectLastProbe = (state: RootState) => state.settings.lastProbe;
