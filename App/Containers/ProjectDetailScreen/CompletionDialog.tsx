import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../Components/AppText';
import {Button} from '../../Components/Button';
import {ButtonRow} from '../../Components/ButtonRow';
import {Callout} from '../../Components/Callout';
import {Chip} from '../../Components/Chip';
import {Dialog} from '../../Components/Dialog';
import {StatusBadge} from '../../Components/StatusBadge';
import {CLOSING_WORK_FIELDS, UNANSWERED_CLOSING_WORK} from '../../Models/Completion';
import {formatPath} from '../../Models/LocationTree';
import type {ClosingWork} from '../../Models/Records';
import {useAppSelector, useRequest} from '../../Stores/Hooks';
import {selectStatusCounts} from '../../Stores/OpenProject/Selectors';
import {ProjectActions} from '../../Stores/Project/Actions';
import {selectCompletionBlocker, selectOpenTaps} from '../../Stores/Structure/Selectors';
import {Colors, CommonStyles} from '../../Theme';
import {styles} from './ProjectDetailScreenStyle';

const MAX_LISTED_TAP_COUNT = 20;

type Props = {projectId: string; onClose: () => void};

/** Asks about the closing work, or says what blocks the completion. */
export function CompletionDialog({projectId, onClose}: Props) {
  const {t} = useTranslation();
  const blocker = useAppSelector(selectCompletionBlocker);
  const skippedCount = useAppSelector(selectStatusCounts).skipped;
  const [closingWork, setClosingWork] = useState(UNANSWERED_CLOSING_WORK);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const [completeProject, isSaving] = useRequest(ProjectActions.complete);

  async function submitCompletion() {
    const outcome = await completeProject({projectId, closingWork});
    setHasSaveFailed(!outcome.isOk);
    if (outcome.isOk && outcome.value) {
      onClose();
    }
  }

  if (blocker) {
    return (
      <Dialog
        title={t('completion.blockedTitle')}
        message={t(`completion.blocker.${blocker}`)}
        onDismiss={onClose}
        actions={<Button variant="secondary" label={t('common.close')} onPress={onClose} />}
      >
        {blocker === 'openTaps' && <OpenTapList />}
      </Dialog>
    );
  }
  return (
    <Dialog
      title={t('completion.title')}
      onDismiss={onClose}
      actions={
        <>
          {hasSaveFailed && <Callout tone="negative" message={t('errors.saveFailed')} />}
          <ButtonRow>
            <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
            <Button label={t('completion.confirm')} isBusy={isSaving} onPress={submitCompletion} />
          </ButtonRow>
        </>
      }
    >
      <AppText color={Colors.textMuted}>{t('completion.message')}</AppText>
      {skippedCount > 0 && (
        <Callout tone="warning" message={t('completion.skippedWarning', {count: skippedCount})} />
      )}
      <ClosingWorkQuestions answers={closingWork} onChange={setClosingWork} />
    </Dialog>
  );
}

type QuestionsProps = {answers: ClosingWork; onChange: (answers: ClosingWork) => void};

function ClosingWorkQuestions({answers, onChange}: QuestionsProps) {
  const {t} = useTranslation();
  return CLOSING_WORK_FIELDS.map(field => {
    const question = t(`completion.question.${field}`);
    return (
      <View key={field} role="radiogroup" aria-label={question} style={styles.question}>
        <AppText variant="bodyStrong">{question}</AppText>
        <ButtonRow>
          {[true, false].map(answer => (
            <Chip
              key={String(answer)}
              icon={answer ? 'check' : 'close'}
              label={t(answer ? 'completion.yes' : 'completion.no')}
              isSelected={answers[field] === answer}
              onPress={() => onChange({...answers, [field]: answer})}
            />
          ))}
        </ButtonRow>
      </View>
    );
  });
}

function OpenTapList() {
  const {t} = useTranslation();
  const openTaps = useAppSelector(selectOpenTaps);
  const unlistedCount = openTaps.length - MAX_LISTED_TAP_COUNT;
  return (
    <>
      <AppText variant="label" color={Colors.textMuted}>
        {t('completion.openTapCount', {count: openTaps.length})}
      </AppText>
      {openTaps.slice(0, MAX_LISTED_TAP_COUNT).map(({tap, path, status}) => (
        <View key={tap.id} accessible>
          <View style={CommonStyles.row}>
            <AppText variant="rowStrong" style={CommonStyles.fill}>
              {tap.label}
            </AppText>
            <StatusBadge status={status} />
          </View>
          <AppText variant="caption" color={Colors.textMuted}>
            {formatPath(path)}
          </AppText>
        </View>
      ))}
      {unlistedCount > 0 && (
        <AppText color={Colors.textMuted}>
          {t('completion.moreTaps', {count: unlistedCount})}
        </AppText>
      )}
    </>
  );
}
