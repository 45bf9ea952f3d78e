import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {WizardActions} from '../../Stores/Wizard/Actions';
import {selectCurrentTap, selectWizardStep} from '../../Stores/Wizard/Selectors';
import type {RouteParams, ScreenProps} from '../Root/Routes';
import {OpenProjectGate} from '../Shared/OpenProjectGate';
import {ChecklistStep} from './ChecklistStep';
import {LeaveGuard} from './LeaveGuard';
import {LoggingStep} from './LoggingStep';
import {ResultStep} from './ResultStep';
import {SummaryStep} from './SummaryStep';
import {WaitingStep} from './WaitingStep';

const TAP_STEPS = {
  checklist: ChecklistStep,
  waiting: WaitingStep,
  logging: LoggingStep,
  result: ResultStep,
};

export function RunWizardScreen({route}: ScreenProps<'RunWizard'>) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const step = useAppSelector(selectWizardStep);
  const currentTap = useAppSelector(selectCurrentTap);

  useEffect(
    () => () => {
      dispatch(WizardActions.close());
    },
    [dispatch],
  );

  // Only the opening is gated: a run must go on when a sync deletes or reloads its project.
  if (step === null) {
    return (
      <OpenProjectGate projectId={route.params.projectId} title={t('wizard.title')}>
        <WizardOpener start={route.params} />
      </OpenProjectGate>
    );
  }
  if (step === 'summary' || !currentTap) {
    return <SummaryStep />;
  }
  const Step = TAP_STEPS[step];
  return (
    <>
      <Step key={currentTap.tap.id} currentTap={currentTap} />
      <LeaveGuard />
    </>
  );
}

function WizardOpener({start}: {start: RouteParams['RunWizard']}) {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(WizardActions.open(start));
  }, [dispatch, start]);
  return null;
}
