import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {useConfirm} from '../../Components/ConfirmProvider';
import {useAppSelector} from '../../Stores/Hooks';
import {selectProject} from '../../Stores/OpenProject/Selectors';

/**
 * Call the returned function before changing the open project's structure or starting a run. It
 * asks only if the project is completed; the write path then does the reopening.
 */
export function useConfirmReopen(): () => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const isCompleted = useAppSelector(state => selectProject(state)?.status === 'completed');
  return useCallback(
    async () =>
      !isCompleted ||
      confirm({
        title: t('openProject.reopenTitle'),
        message: t('openProject.reopenMessage'),
        confirmLabel: t('openProject.reopenConfirm'),
      }),
    [confirm, isCompleted, t],
  );
}
