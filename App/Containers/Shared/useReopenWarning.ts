import {useTranslation} from 'react-i18next';

import {useAppSelector} from '../../Stores/Hooks';
import {selectProject} from '../../Stores/OpenProject/Selectors';

/**
 * Joins `paragraphs` to a dialog's message, with a warning in a completed project. That dialog is
 * the confirmation to reopen, because iOS cannot present one modal while it dismisses another.
 */
export function useReopenWarning(paragraphs: string[]): string {
  const {t} = useTranslation();
  const isCompleted = useAppSelector(selectProject)?.status === 'completed';
  const warning = isCompleted ? t('openProject.reopenMessage') : '';
  return [...paragraphs, warning].filter(Boolean).join('\n\n');
}
