import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from '../../Components/ConfirmDialog';
import {useAppSelector} from '../../Stores/Hooks';
import {selectIsAttemptRunning, selectSaveStatus} from '../../Stores/Wizard/Selectors';

/**
 * Asks before the wizard closes with a running attempt or an unsaved result. The question
 * disappears when its reason does, for example when the run passes meanwhile.
 */
export function LeaveGuard() {
  const isRunning = useAppSelector(selectIsAttemptRunning);
  const hasSaveFailed = useAppSelector(state => selectSaveStatus(state) === 'failed');
  if (isRunning) {
    return <LeaveQuestion key="stop" reason="stop" />;
  }
  return hasSaveFailed ? <LeaveQuestion key="leaveUnsaved" reason="leaveUnsaved" /> : null;
}

function LeaveQuestion({reason}: {reason: 'stop' | 'leaveUnsaved'}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);

  usePreventRemove(true, ({data}) => setLeaveAction(data.action));

  return (
    leaveAction && (
      <ConfirmDialog
        title={t(`wizard.${reason}.title`)}
        message={t(`wizard.${reason}.message`)}
        confirmLabel={t(`wizard.${reason}.confirm`)}
        cancelLabel={t(`wizard.${reason}.cancel`)}
        isDestructive
        onAnswer={isConfirmed => {
          setLeaveAction(null);
          if (isConfirmed) {
            navigation.dispatch(leaveAction);
          }
        }}
      />
    )
  );
}
