import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../Components/AppText';
import {Button} from '../../Components/Button';
import {Callout} from '../../Components/Callout';
import {Dialog} from '../../Components/Dialog';
import {StatusBadge} from '../../Components/StatusBadge';
import {UNANSWERED_CLOSING_WORK} from '../../Models/Completion';
import {formatPath} from '../../Models/LocationTree';
import type {ClosingWork} from '../../Models/Records';
import {useAppSelector, useRequest} from '../../Stores/Hooks';
import {selectStatusCounts} from '../../Stores/OpenProject/Selectors';
import {ProjectActions} from '../../Stores/Project/Actions';
import {selectCompletionBlocker, selectOpenTaps} from '../../Stores/Structure/Selectors';
import {Colors, CommonStyles} from '../../Theme';
import {ClosingWorkDialog} from './ClosingWorkDialog';

const MAX_LISTED_TAP_COUNT = 20;

type Props = {projectId: string; onClose: () => void};

/** Asks about the closing work, or says what blocks the completion. */
export function CompletionDialog({projectId, onClose}: Props) {
  const {t} = useTranslation();
  const blocker = useAppSelector(selectCompletionBlocker);
  const skippedCount = useAppSelector(selectStatusCounts).skipped;
  const [completeProject, isSaving] = useRequest(ProjectActions.complete);

  async function submitCompletion(closingWork: ClosingWork) {
    const outcome = await completeProject({projectId, closingWork});
    if (outcome.isOk && outcome.value) {
      onClose();
    }
    return outcome.isOk;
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
    <ClosingWorkDialog
      title={t('completion.title')}
      confirmLabel={t('completion.confirm')}
      initialAnswers={UNANSWERED_CLOSING_WORK}
      isSaving={isSaving}
      onSubmit={submitCompletion}
      onClose={onClose}
    >
      <AppText color={Colors.textMuted}>{t('completion.message')}</AppText>
      {skippedCount > 0 && (
        <Callout tone="warning" message={t('completion.skippedWarning', {count: skippedCount})} />
      )}
    </ClosingWorkDialog>
  );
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
