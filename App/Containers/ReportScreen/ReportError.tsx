import {useTranslation} from 'react-i18next';

import {Button} from '../../Components/Button';
import {EmptyState} from '../../Components/EmptyState';
import {ScrollContent} from '../../Components/ScrollContent';

type Props = {title: string; message: string; onRetry: () => void};

export function ReportError({title, message, onRetry}: Props) {
  const {t} = useTranslation();
  return (
    <ScrollContent>
      <EmptyState tone="negative" icon="file-alert-outline" title={title} message={message}>
        <Button variant="secondary" label={t('common.tryAgain')} onPress={onRetry} />
      </EmptyState>
    </ScrollContent>
  );
}
