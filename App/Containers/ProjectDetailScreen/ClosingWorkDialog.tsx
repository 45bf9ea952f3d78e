import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../Components/AppText';
import {Button} from '../../Components/Button';
import {Callout} from '../../Components/Callout';
import {Chip} from '../../Components/Chip';
import {Dialog} from '../../Components/Dialog';
import {EqualWidthRow} from '../../Components/EqualWidthRow';
import {CLOSING_WORK_FIELDS} from '../../Models/Completion';
import type {ClosingWork} from '../../Models/Records';
import {styles} from './ProjectDetailScreenStyle';

type Props = {
  title: string;
  confirmLabel: string;
  initialAnswers: ClosingWork;
  isSaving: boolean;
  /** Resolves to false when the write failed. */
  onSubmit: (answers: ClosingWork) => Promise<boolean>;
  onClose: () => void;
  /** Shown above the questions. */
  children: ReactNode;
};

export function ClosingWorkDialog({
  title,
  confirmLabel,
  initialAnswers,
  isSaving,
  onSubmit,
  onClose,
  children,
}: Props) {
  const {t} = useTranslation();
  const [answers, setAnswers] = useState(initialAnswers);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  async function submitAnswers() {
    setHasSaveFailed(!(await onSubmit(answers)));
  }

  return (
    <Dialog
      title={title}
      onDismiss={onClose}
      actions={
        <>
          {hasSaveFailed && <Callout tone="negative" message={t('errors.saveFailed')} />}
          <EqualWidthRow>
            <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
            <Button label={confirmLabel} isBusy={isSaving} onPress={submitAnswers} />
          </EqualWidthRow>
        </>
      }
    >
      {children}
      <ClosingWorkQuestions answers={answers} onChange={setAnswers} />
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
        <EqualWidthRow>
          {[true, false].map(answer => (
            <Chip
              key={String(answer)}
              icon={answer ? 'check' : 'close'}
              label={t(answer ? 'completion.yes' : 'completion.no')}
              isSelected={answers[field] === answer}
              onPress={() => onChange({...answers, [field]: answer})}
            />
          ))}
        </EqualWidthRow>
      </View>
    );
  });
}
