import type {RootState} from '../RootState';

/** Null while the wizard is closed. */
export const selectWizardStep = (state: RootState) => state.wizard.step;
export const selectIsWizardOpen = (state: RootState) => state.wizard.step !== null;
