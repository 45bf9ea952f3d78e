import {useTranslation} from 'react-i18next';

import {useConfirm} from '../../Components/ConfirmProvider';
import type {Tap} from '../../Models/Records';
import {useAppSelector, useRequest} from '../../Stores/Hooks';
import {selectHistoryByTapId, selectProject} from '../../Stores/OpenProject/Selectors';
import {TapActions} from '../../Stores/Tap/Actions';

/** The returned function asks for confirmation, and resolves to whether the tap was deleted. */
export function useDeleteTap(tap: Tap): () => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const [requestDeletion] = useRequest(TapActions.delete);
  const history = useAppSelector(state => selectHistoryByTapId(state).get(tap.id)) ?? [];
  const isCompleted = useAppSelector(state => selectProject(state)?.status === 'completed');

  return async function deleteTap() {
    const runCount = history.filter(entry => entry.kind === 'run').length;
    const consequence =
      runCount > 0
        ? t('tapEditor.deleteMessageWithRuns', {count: runCount})
        : t('tapEditor.deleteMessage');
    const isConfirmed = await confirm({
      title: t('tapEditor.deleteTitle', {label: tap.label}),
      message: isCompleted ? `${consequence} ${t('openProject.reopenMessage')}` : consequence,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    return isConfirmed && (await requestDeletion({projectId: tap.projectId, tapId: tap.id})).isOk;
  };
}
