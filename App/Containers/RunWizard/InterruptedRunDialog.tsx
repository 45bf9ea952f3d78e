import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {Button} from '../../Components/Button';
import {RowCard} from '../../Components/Card';
import {Dialog} from '../../Components/Dialog';
import {ListRow} from '../../Components/ListRow';
import {STATUS_APPEARANCE} from '../../Components/StatusBadge';
import {useFormatter} from '../../Localization/useFormatter';
import {formatPath} from '../../Models/LocationTree';
import {useAppSelector} from '../../Stores/Hooks';
import {WizardActions} from '../../Stores/Wizard/Actions';
import {selectInterruptedRuns} from '../../Stores/Wizard/Selectors';
import {ToneColors} from '../../Theme';

export function InterruptedRunDialog() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {formatRunOutcome} = useFormatter();
  const interruptedRuns = useAppSelector(selectInterruptedRuns);
  const dismiss = () => dispatch(WizardActions.dismissInterruptedRuns());
  if (interruptedRuns.length === 0) {
    return null;
  }
  return (
    <Dialog
      title={t('wizard.interrupted.title')}
      message={t('wizard.interrupted.message')}
      onDismiss={dismiss}
      actions={<Button label={t('wizard.interrupted.confirm')} onPress={dismiss} />}
    >
      <RowCard>
        {interruptedRuns.map(({run, tapPath}) => {
          const status = run.result === 'failed' ? 'failed' : 'aborted';
          const {icon, tone} = STATUS_APPEARANCE[status];
          return (
            <ListRow
              key={run.id}
              icon={icon}
              iconColor={ToneColors[tone].foreground}
              title={formatPath(tapPath)}
              subtitle={`${t(`tapStatus.${status}`)} · ${formatRunOutcome(run)}`}
            />
          );
        })}
      </RowCard>
    </Dialog>
  );
}
