import {useTranslation} from 'react-i18next';

import {Callout} from '../../Components/Callout';

export function ArchivedCallout() {
  const {t} = useTranslation();
  return <Callout tone="neutral" icon="lock-outline" message={t('errors.archived')} />;
}
