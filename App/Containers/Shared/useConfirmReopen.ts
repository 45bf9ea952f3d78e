import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';

import {useConfirm} from '../../Components/ConfirmProvider';
import {selectProject} from '../../Stores/OpenProject/Selectors';
import type {RootState} from '../../Stores/RootState';

/**
 * Call the returned function before changing the open project's structure or starting a run. It
 * asks only if the project is completed at that moment; the write path then does the reopening.
 */
export function useConfirmReopen(): () => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const store = useStore<RootState>();
  return useCallback(
    async () =>
      selectProject(store.getState())?.status !== 'completed' ||
      confirm({
        title: t('openProject.reopenTitle'),
        message: t('openProject.reopenMessage'),
        confirmLabel: t('openProject.reopenConfirm'),
      }),
    [confirm, store, t],
  );
}
