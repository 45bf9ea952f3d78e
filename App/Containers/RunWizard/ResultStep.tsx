import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';

import {AppText} from '../../Components/AppText';
import {Button} from '../../Components/Button';
import {Callout} from '../../Components/Callout';
import {Card} from '../../Components/Card';
import {EqualWidthRow} from '../../Components/EqualWidthRow';
import {RunMeasurements} from '../../Components/RunMeasurements';
import {Screen} from '../../Components/Screen';
import {ScrollContent} from '../../Components/ScrollContent';
import {formatRunTimes} from '../../Localization/Formatter';
import {useAppSelector} from '../../Stores/Hooks';
import {WizardActions} from '../../Stores/Wizard/Actions';
import {
  selectCanLeaveTap,
  selectCurrentRun,
  selectCurrentTapNotes,
  selectIsAutoRetryArmed,
  selectSaveStatus,
  selectTapQueue,
} from '../../Stores/Wizard/Selectors';
import {Colors} from '../../Theme';
import {AddPhotoButton} from '../TapPhotos/AddPhotoButton';
import {PhotoStrip} from '../TapPhotos/PhotoStrip';
import {NoteButton} from './NoteButton';
import {ResultBanner} from './ResultBanner';
import {styles} from './RunWizardStyle';
import {SkipButton} from './SkipButton';
import {useConfirmReplacePass} from './useConfirmReplacePass';
import {WizardHeader, type StepProps} from './WizardHeader';

export function ResultStep({currentTap}: StepProps) {
  const {t} = useTranslation();
  const run = useAppSelector(selectCurrentRun);
  const notes = useAppSelector(selectCurrentTapNotes);
  const isSaved = useAppSelector(state => selectSaveStatus(state) === 'saved');
  const isAutoRetryArmed = useAppSelector(selectIsAutoRetryArmed);
  const {projectId, id: tapId} = currentTap.tap;
  if (!run) {
    return null;
  }
  return (
    <Screen
      header={<WizardHeader currentTap={currentTap} step="result" />}
      footer={<ResultActions tapId={tapId} isPassed={run.result === 'passed'} />}
    >
      <ScrollContent>
        <ResultBanner run={run} />
        <Card>
          <RunMeasurements run={run} />
          <View style={styles.spreadRow}>
            <AppText color={Colors.textMuted}>
              {run.logStartAt === null
                ? t('wizard.result.heatingSince', {time: formatRunTimes(run)})
                : formatRunTimes(run)}
            </AppText>
            <AppText color={Colors.textMuted}>
              {t('runCard.attempt', {number: run.attemptNo})}
            </AppText>
          </View>
        </Card>
        {isSaved && !isAutoRetryArmed && (
          <>
            <EqualWidthRow>
              <NoteButton />
              <AddPhotoButton projectId={projectId} tapId={tapId} />
            </EqualWidthRow>
            {notes ? <Callout tone="neutral" icon="note-text-outline" message={notes} /> : null}
            <PhotoStrip projectId={projectId} tapId={tapId} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

function ResultActions({tapId, isPassed}: {tapId: string; isPassed: boolean}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const confirmReplacePass = useConfirmReplacePass();
  const hasSaveFailed = useAppSelector(state => selectSaveStatus(state) === 'failed');
  const isDisabled = !useAppSelector(selectCanLeaveTap);
  const isAutoRetryArmed = useAppSelector(selectIsAutoRetryArmed);
  const isLastTap = useAppSelector(state => selectTapQueue(state).length === 0);

  if (hasSaveFailed) {
    return (
      <Button
        label={t('wizard.unsaved.action')}
        icon="content-save-outline"
        onPress={() => dispatch(WizardActions.saveResultAgain())}
      />
    );
  }

  const nextProps = {
    label: t(isLastTap ? 'wizard.result.finish' : 'wizard.result.next'),
    isDisabled,
    onPress: () => dispatch(WizardActions.leaveTap(tapId)),
  };
  const retryProps = {
    label: t('wizard.result.retry'),
    isDisabled,
    onPress: async () => {
      if (await confirmReplacePass()) {
        dispatch(WizardActions.retryTap());
      }
    },
  };
  return (
    <>
      {isPassed ? (
        <Button {...nextProps} trailingIcon="arrow-right" />
      ) : (
        <Button
          {...retryProps}
          icon="refresh"
          variant={isAutoRetryArmed ? 'secondary' : 'primary'}
        />
      )}
      <EqualWidthRow>
        <Button {...(isPassed ? retryProps : nextProps)} variant="secondary" />
        <SkipButton />
      </EqualWidthRow>
    </>
  );
}
