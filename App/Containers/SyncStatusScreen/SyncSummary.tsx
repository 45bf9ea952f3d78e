import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';

import {AppText} from '../../Components/AppText';
import {Button} from '../../Components/Button';
import {Callout} from '../../Components/Callout';
import {RowCard} from '../../Components/Card';
import {Icon, type IconName} from '../../Components/Icon';
import {formatTime} from '../../Localization/Formatter';
import {useFormatter} from '../../Localization/useFormatter';
import {MAX_CLOCK_SKEW_MS} from '../../Models/SyncRecords';
import type {SyncPhase} from '../../Models/SyncStatus';
import {useAppSelector} from '../../Stores/Hooks';
import {SyncActions} from '../../Stores/Sync/Actions';
import {selectIsSyncing, selectSyncPhase, selectSyncStatus} from '../../Stores/Sync/Selectors';
import {Colors, CommonStyles, ToneColors, type Tone} from '../../Theme';
import {styles} from './SyncStatusScreenStyle';
import {useProblemRows} from './useProblemRows';

const PHASE_APPEARANCE: Record<SyncPhase, {tone: Tone; icon: IconName}> = {
  synced: {tone: 'positive', icon: 'cloud-check-outline'},
  syncing: {tone: 'neutral', icon: 'cloud-sync-outline'},
  waiting: {tone: 'neutral', icon: 'cloud-clock-outline'},
  failedItems: {tone: 'negative', icon: 'cloud-alert-outline'},
  offline: {tone: 'neutral', icon: 'cloud-off-outline'},
  unreachable: {tone: 'warning', icon: 'cloud-off-outline'},
  serverError: {tone: 'warning', icon: 'cloud-alert-outline'},
  internalError: {tone: 'negative', icon: 'cloud-alert-outline'},
  signInRequired: {tone: 'warning', icon: 'cloud-lock-outline'},
};

const PHASES_WITH_ADVICE = ['offline', 'unreachable', 'serverError', 'internalError'] as const;

export function SyncSummary() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const phase = useAppSelector(selectSyncPhase);
  const isSyncing = useAppSelector(selectIsSyncing);
  const {waitingCount, downloadCount, clockOffsetMs} = useAppSelector(selectSyncStatus);
  const problemRows = useProblemRows();
  const advicePhase = PHASES_WITH_ADVICE.find(candidate => candidate === phase);

  return (
    <RowCard>
      <View style={styles.summary}>
        <Headline phase={phase} />
        {advicePhase && (
          <AppText color={Colors.textMuted}>{t(`syncSummary.advice.${advicePhase}`)}</AppText>
        )}
        {waitingCount > 0 && (
          <QueueLine icon="tray-arrow-up" text={t('syncSummary.waiting', {count: waitingCount})} />
        )}
        {downloadCount > 0 && (
          <QueueLine
            icon="tray-arrow-down"
            text={t('syncSummary.downloads', {count: downloadCount})}
          />
        )}
        {Math.abs(clockOffsetMs) > MAX_CLOCK_SKEW_MS && (
          <Callout
            tone="warning"
            icon="clock-alert-outline"
            title={t(clockOffsetMs < 0 ? 'syncSummary.clockAhead' : 'syncSummary.clockBehind')}
            message={t('syncSummary.clockMessage')}
          />
        )}
        <Button
          label={t('syncSummary.syncNow')}
          icon="sync"
          isBusy={isSyncing}
          isDisabled={phase === 'signInRequired'}
          onPress={() => dispatch(SyncActions.syncNow())}
        />
      </View>
      {problemRows}
    </RowCard>
  );
}

function Headline({phase}: {phase: SyncPhase}) {
  const {t} = useTranslation();
  const {formatRelativeDay} = useFormatter();
  const {lastSyncAt, loadedAt} = useAppSelector(selectSyncStatus);
  const {tone, icon} = PHASE_APPEARANCE[phase];
  const {foreground, background} = ToneColors[tone];
  return (
    <View style={styles.headline}>
      <View style={[styles.iconCircle, {backgroundColor: background}]}>
        <Icon name={icon} color={foreground} />
      </View>
      <View style={CommonStyles.fill}>
        <AppText variant="rowStrong" aria-live="polite">
          {t(`syncSummary.phase.${phase}`)}
        </AppText>
        <AppText color={Colors.textMuted}>
          {lastSyncAt === null
            ? t('syncSummary.neverSynced')
            : t('syncSummary.lastSync', {
                day: formatRelativeDay(lastSyncAt, loadedAt),
                time: formatTime(lastSyncAt),
              })}
        </AppText>
      </View>
    </View>
  );
}

function QueueLine({icon, text}: {icon: IconName; text: string}) {
  return (
    <View style={CommonStyles.row}>
      <Icon name={icon} size={20} />
      <AppText variant="bodyStrong" style={CommonStyles.fill}>
        {text}
      </AppText>
    </View>
  );
}
