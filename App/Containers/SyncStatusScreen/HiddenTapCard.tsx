import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../Components/AppText';
import {Button} from '../../Components/Button';
import {Card} from '../../Components/Card';
import {useConfirm} from '../../Components/ConfirmProvider';
import {StatusBadge} from '../../Components/StatusBadge';
import {formatTime} from '../../Localization/Formatter';
import {useFormatter} from '../../Localization/useFormatter';
import type {HiddenTap} from '../../Models/SyncStatus';
import {useRequest} from '../../Stores/Hooks';
import {SyncActions} from '../../Stores/Sync/Actions';
import {Colors, CommonStyles} from '../../Theme';
import {ItemHeadline} from './ItemHeadline';
import {styles} from './SyncStatusScreenStyle';

export function HiddenTapCard({tap}: {tap: HiddenTap}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const confirm = useConfirm();
  const [restoreTap, isRestoring] = useRequest(SyncActions.restoreTap);
  const [discardRuns] = useRequest(SyncActions.discardRuns);

  async function handleRestore() {
    const question = tap.isProjectDeleted ? 'restoreProject' : 'reopen';
    const isConfirmed =
      (tap.isProjectActive && !tap.isProjectDeleted) ||
      (await confirm({
        title: t(`syncStatus.hidden.${question}Title`),
        message: t(`syncStatus.hidden.${question}Message`, {name: tap.projectName}),
        confirmLabel: t('syncStatus.hidden.restore'),
      }));
    if (isConfirmed) {
      await restoreTap({tapId: tap.tapId});
    }
  }

  async function handleDiscard() {
    const isConfirmed = await confirm({
      title: t('syncStatus.hidden.discardTitle', {count: tap.runCount}),
      message: t('syncStatus.hidden.discardMessage', {name: tap.label}),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardRuns({tapId: tap.tapId});
    }
  }

  return (
    <Card>
      <ItemHeadline
        icon="faucet"
        title={tap.label}
        projectName={tap.projectName}
        locationName={tap.locationName}
      />
      <View style={styles.result}>
        <StatusBadge status={tap.latestResult} />
        <AppText color={Colors.textMuted}>
          {t('syncStatus.hidden.runs', {
            count: tap.runCount,
            date: formatDate(tap.latestStartedAt),
            time: formatTime(tap.latestStartedAt),
          })}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <Button
          label={t('syncStatus.hidden.restore')}
          icon="restore"
          isBusy={isRestoring}
          onPress={handleRestore}
          style={CommonStyles.fill}
        />
        <Button label={t('common.delete')} variant="secondary" onPress={handleDiscard} />
      </View>
    </Card>
  );
}
