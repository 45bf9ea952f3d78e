import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../Components/Button';
import {Callout} from '../../Components/Callout';
import {Screen} from '../../Components/Screen';
import {ScrollContent} from '../../Components/ScrollContent';
import {useAppSelector} from '../../Stores/Hooks';
import {selectConnectedProbe, selectIsReadingStale} from '../../Stores/Probe/Selectors';
import {selectSaveStatus} from '../../Stores/Wizard/Selectors';
import {WizardHeader, type StepProps} from './WizardHeader';

type Props = StepProps & {step: 'waiting' | 'logging'; children: ReactNode};

/** The frame of both live steps: warnings above the content, and the Stop button. */
export function MeasuringScreen({currentTap, step, children}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasProbe = useAppSelector(state => selectConnectedProbe(state) !== null);
  const isStale = useAppSelector(selectIsReadingStale);
  const hasSaveFailed = useAppSelector(state => selectSaveStatus(state) === 'failed');
  return (
    <Screen
      header={<WizardHeader currentTap={currentTap} step={step} />}
      footer={
        <Button
          label={t('wizard.stop.action')}
          icon="stop"
          variant="secondary"
          onPress={navigation.goBack}
        />
      }
    >
      <ScrollContent>
        {!hasProbe && (
          <Callout
            tone="negative"
            icon="bluetooth-off"
            title={t('wizard.probe.reconnectingTitle')}
            message={t('wizard.probe.reconnecting')}
          />
        )}
        {hasProbe && isStale && (
          <Callout
            tone="negative"
            title={t('wizard.probe.staleTitle')}
            message={t('wizard.probe.stale')}
          />
        )}
        {hasSaveFailed && <Callout tone="negative" message={t('wizard.unsaved.progress')} />}
        {children}
      </ScrollContent>
    </Screen>
  );
}
