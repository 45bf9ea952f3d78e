import {useTranslation} from 'react-i18next';

import {RowCard} from '../../Components/Card';
import {useConfirm} from '../../Components/ConfirmProvider';
import {ListRow} from '../../Components/ListRow';
import {useAppSelector, useRequest} from '../../Stores/Hooks';
import {SessionActions} from '../../Stores/Session/Actions';
import {selectEmail} from '../../Stores/Session/Selectors';
import {selectWaitingCount} from '../../Stores/Sync/Selectors';
import {Colors} from '../../Theme';

export function AccountCard({onDelete}: {onDelete: () => void}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const email = useAppSelector(selectEmail);
  const waitingCount = useAppSelector(selectWaitingCount);
  const [signOut] = useRequest(SessionActions.signOut);

  async function confirmSignOut() {
    const warning = t('settings.signOutMessage');
    const isConfirmed = await confirm({
      title: t('settings.signOutTitle'),
      message:
        waitingCount > 0
          ? `${t('settings.signOutWaiting', {count: waitingCount, email})}\n\n${warning}`
          : warning,
      confirmLabel: t('settings.signOut'),
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return (
    <RowCard>
      <ListRow icon="account-circle-outline" title={t('credentials.email')} subtitle={email} />
      <ListRow
        icon="logout"
        title={t('settings.signOut')}
        trailing={null}
        onPress={confirmSignOut}
      />
      <ListRow
        icon="account-remove-outline"
        iconColor={Colors.failed}
        title={t('deleteAccount.title')}
        titleColor={Colors.failed}
        onPress={onDelete}
      />
    </RowCard>
  );
}
