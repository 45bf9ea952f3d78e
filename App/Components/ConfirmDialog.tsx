import {useTranslation} from 'react-i18next';

import {Button} from './Button';
import {Dialog} from './Dialog';

export type ConfirmOptions = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type Props = ConfirmOptions & {onAnswer: (isConfirmed: boolean) => void};

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: Props) {
  const {t} = useTranslation();
  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={() => onAnswer(false)}
      actions={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => onAnswer(false)}
          />
        </>
      }
    />
  );
}

export function useDiscardOptions(): ConfirmOptions {
  const {t} = useTranslation();
  return {
    title: t('discard.title'),
    message: t('discard.message'),
    confirmLabel: t('discard.confirm'),
    cancelLabel: t('discard.cancel'),
    isDestructive: true,
  };
}
