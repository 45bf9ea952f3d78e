import {useTranslation} from 'react-i18next';

import {useAppSelector} from '../../Stores/Hooks';
import {selectProject} from '../../Stores/OpenProject/Selectors';

/**
 * In a completed project the dialog itself is the confirmation to reopen, because iOS cannot
 * present one modal while it dismisses another.
 */
export function useReopenWarning(paragraphs: string[], label: string) {
  const {t} = useTranslation();
  const isCompleted = useAppSelector(selectProject)?.status === 'completed';
  const warning = isCompleted ? t('openProject.reopenMessage') : '';
  return {
    message: [...paragraphs, warning].filter(Boolean).join('\n\n'),
    confirmLabel: isCompleted ? t('structure.andReopen', {action: label}) : label,
  };
}
