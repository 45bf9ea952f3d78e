export type WizardStep = 'checklist' | 'waiting' | 'logging' | 'result' | 'summary';

export type WizardState = {step: WizardStep | null};

export const INITIAL_WIZARD_STATE: WizardState = {step: null};
