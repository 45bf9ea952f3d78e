import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../Components/AppText';
import {Callout} from '../../Components/Callout';
import {Card, RowCard} from '../../Components/Card';
import {Icon} from '../../Components/Icon';
import {ProgressBar} from '../../Components/ProgressBar';
import {useAppSelector} from '../../Stores/Hooks';
import {selectIsOnline} from '../../Stores/Phone/Selectors';
import {
  selectPullProgress,
  selectReceivedCount,
  selectWaitingCount,
} from '../../Stores/Sync/Selectors';
import {Colors, CommonStyles} from '../../Theme';
import {styles} from './SyncStatusScreenStyle';
import {useProblemRows} from './useProblemRows';

/** Sits above the project list, and shows an incomplete pull, sync problems and unsent offline work. */
export function SyncBanner() {
  const {t} = useTranslation();
  const pullProgress = useAppSelector(selectPullProgress);
  const problemRows = useProblemRows();

  if (pullProgress === 'loading') {
    return <PullProgressCard />;
  }
  if (pullProgress === 'interrupted') {
    return (
      <Callout
        tone="warning"
        icon="cloud-off-outline"
        title={t('syncBanner.incompleteTitle')}
        message={t('syncBanner.incompleteMessage')}
      />
    );
  }
  return (
    <>
      {problemRows.length > 0 && <RowCard>{problemRows}</RowCard>}
      <OfflineLine />
    </>
  );
}

function OfflineLine() {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const waitingCount = useAppSelector(selectWaitingCount);
  if (isOnline || waitingCount === 0) {
    return null;
  }
  return (
    <View style={styles.offlineLine}>
      <Icon name="cloud-off-outline" size={18} color={Colors.textMuted} />
      <AppText variant="caption" color={Colors.textMuted} style={CommonStyles.fill}>
        {t('syncBanner.offline', {count: waitingCount})}
      </AppText>
    </View>
  );
}

// The server does not say how many records are left, so the bar has no end.
function PullProgressCard() {
  const {t} = useTranslation();
  const receivedCount = useAppSelector(selectReceivedCount);
  return (
    <Card>
      <View style={styles.headline}>
        <Icon name="cloud-download-outline" />
        <View style={CommonStyles.fill}>
          <AppText variant="rowStrong">{t('syncBanner.loading')}</AppText>
          {receivedCount > 0 && (
            <AppText color={Colors.textMuted}>
              {t('syncBanner.received', {count: receivedCount})}
            </AppText>
          )}
        </View>
      </View>
      <ProgressBar label={t('syncBanner.loading')} />
    </Card>
  );
}
