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

export function ConfirmDialog(props: Props) {
  return (
    <Dialog
      title={props.title}
      message={props.message}
      onDismiss={() => props.onAnswer(false)}
      actions={<ConfirmButtons {...props} />}
    />
  );
}

export function ConfirmButtons({
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: Omit<Props, 'title' | 'message'>) {
  const {t} = useTranslation();
  return (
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
