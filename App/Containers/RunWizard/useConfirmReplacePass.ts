import {useTranslation} from 'react-i18next';

import {useConfirm} from '../../Components/ConfirmProvider';
import {useAppSelector} from '../../Stores/Hooks';
import {selectIsCurrentTapPassed} from '../../Stores/Wizard/Selectors';

/** The returned function asks only if the current tap has passed. */
export function useConfirmReplacePass(): () => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const isPassed = useAppSelector(selectIsCurrentTapPassed);
  return async () =>
    !isPassed ||
    confirm({
      title: t('wizard.replacePass.title'),
      message: t('wizard.replacePass.message'),
      confirmLabel: t('wizard.replacePass.confirm'),
    });
}
