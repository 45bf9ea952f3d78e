import {useTranslation} from 'react-i18next';

import {useConfirm} from '../../Components/ConfirmProvider';
import type {Tap} from '../../Models/Records';
import {useAppSelector, useRequest} from '../../Stores/Hooks';
import {selectHistoryByTapId} from '../../Stores/OpenProject/Selectors';
import {TapActions} from '../../Stores/Tap/Actions';
import {useReopenWarning} from '../Shared/useReopenWarning';

/** The returned function asks for confirmation, and resolves to whether the tap was deleted. */
export function useDeleteTap(tap: Tap): () => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const [requestDeletion] = useRequest(TapActions.delete);
  const history = useAppSelector(state => selectHistoryByTapId(state).get(tap.id)) ?? [];
  const runCount = history.filter(entry => entry.kind === 'run').length;
  const message = useReopenWarning([
    runCount > 0
      ? t('tapEditor.deleteMessageWithRuns', {count: runCount})
      : t('tapEditor.deleteMessage'),
  ]);

  return async function deleteTap() {
    const isConfirmed = await confirm({
      title: t('tapEditor.deleteTitle', {label: tap.label}),
      message,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    return isConfirmed && (await requestDeletion({projectId: tap.projectId, tapId: tap.id})).isOk;
  };
}
