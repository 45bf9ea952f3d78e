import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {useDispatch} from 'react-redux';

import {Button} from '../../Components/Button';
import {Callout} from '../../Components/Callout';
import {RowCard} from '../../Components/Card';
import {CheckRow} from '../../Components/CheckRow';
import {EqualWidthRow} from '../../Components/EqualWidthRow';
import {Screen} from '../../Components/Screen';
import {ScrollContent} from '../../Components/ScrollContent';
import {SectionLabel} from '../../Components/SectionLabel';
import {formatTime} from '../../Localization/Formatter';
import {areItemsChecked, SYSTEM_ITEMS, TAP_ITEMS, type ChecklistItem} from '../../Models/Checklist';
import {isBatteryLow} from '../../Models/Probe';
import {useAppSelector} from '../../Stores/Hooks';
import {selectConnectedProbe} from '../../Stores/Probe/Selectors';
import {WizardActions} from '../../Stores/Wizard/Actions';
import {
  selectCanStartAttempt,
  selectChecklist,
  selectCurrentTapNotes,
  selectIsRetry,
  selectIsStarting,
} from '../../Stores/Wizard/Selectors';
import type {Navigation} from '../Root/Routes';
import {SkipButton} from './SkipButton';
import {TechnicianNameHint} from './TechnicianNameHint';
import {useConfirmReplacePass} from './useConfirmReplacePass';
import {WizardHeader, type StepProps} from './WizardHeader';

export function ChecklistStep({currentTap}: StepProps) {
  const {t} = useTranslation();
  const probe = useAppSelector(selectConnectedProbe);
  const notes = useAppSelector(selectCurrentTapNotes);
  const isSystemChecked = useAppSelector(state =>
    areItemsChecked(selectChecklist(state), SYSTEM_ITEMS),
  );
  const scrollRef = useRef<ScrollView>(null);
  const hasNotes = notes !== '';

  // On a small phone, the items that are still open would lie below the visible area.
  const revealTapItems = useCallback(() => {
    if (isSystemChecked && !hasNotes) {
      scrollRef.current?.scrollToEnd({animated: false});
    }
  }, [isSystemChecked, hasNotes]);
  useEffect(revealTapItems, [revealTapItems]);

  return (
    <Screen
      header={<WizardHeader currentTap={currentTap} step="checklist" />}
      footer={<ChecklistActions currentTap={currentTap} />}
    >
      <ScrollContent ref={scrollRef} onLayout={revealTapItems}>
        {!probe && (
          <Callout tone="neutral" icon="bluetooth-off" message={t('wizard.probe.connectHint')} />
        )}
        {probe && isBatteryLow(probe) && (
          <Callout
            tone="warning"
            icon="battery-alert-variant-outline"
            message={t('wizard.probe.lowBattery')}
          />
        )}
        {notes ? <Callout tone="neutral" icon="note-text-outline" message={notes} /> : null}
        <TechnicianNameHint />
        <SectionLabel text={t('wizard.checklist.system')} />
        <ChecklistCard items={SYSTEM_ITEMS} />
        <SectionLabel text={t('wizard.checklist.thisTap')} />
        <ChecklistCard items={TAP_ITEMS} />
        <Callout tone="warning" message={t('wizard.checklist.scalding')} />
      </ScrollContent>
    </Screen>
  );
}

function ChecklistCard({items}: {items: readonly ChecklistItem[]}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const checklist = useAppSelector(selectChecklist);
  return (
    <RowCard>
      {items.map(item => {
        const checkedAt = checklist[item];
        return (
          <CheckRow
            key={item}
            title={t(`wizard.checklist.${item}.title`)}
            subtitle={
              item === 'storageTemperature' && checkedAt !== undefined
                ? t('wizard.checklist.confirmedAt', {time: formatTime(checkedAt)})
                : t(`wizard.checklist.${item}.hint`)
            }
            isChecked={checkedAt !== undefined}
            onToggle={() => dispatch(WizardActions.toggleChecklistItem(item))}
          />
        );
      })}
    </RowCard>
  );
}

function ChecklistActions({currentTap}: StepProps) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation<Navigation>();
  const confirmReplacePass = useConfirmReplacePass();
  const hasProbe = useAppSelector(state => selectConnectedProbe(state) !== null);
  const canStart = useAppSelector(selectCanStartAttempt);
  const isStarting = useAppSelector(selectIsStarting);
  const isRetry = useAppSelector(selectIsRetry);

  async function startAttempt() {
    if (isRetry || (await confirmReplacePass())) {
      dispatch(WizardActions.startAttempt());
    }
  }

  return (
    <>
      {hasProbe ? (
        <Button
          label={t('wizard.checklist.start')}
          isDisabled={!canStart}
          isBusy={isStarting}
          onPress={startAttempt}
        />
      ) : (
        <Button
          label={t('wizard.probe.connect')}
          icon="bluetooth"
          onPress={() => navigation.navigate('Device')}
        />
      )}
      <EqualWidthRow>
        <Button
          label={t('wizard.checklist.later')}
          variant="secondary"
          onPress={() => dispatch(WizardActions.leaveTap(currentTap.tap.id))}
        />
        <SkipButton />
      </EqualWidthRow>
    </>
  );
}
