import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {useDispatch} from 'react-redux';

import {AppText} from '../../Components/AppText';
import {Button} from '../../Components/Button';
import {EmptyState} from '../../Components/EmptyState';
import {HeaderBar} from '../../Components/HeaderBar';
import {Screen} from '../../Components/Screen';
import {SectionLabel} from '../../Components/SectionLabel';
import {getRecordKey} from '../../Models/SyncRecords';
import type {FailedItem, HiddenTap, SyncStatus} from '../../Models/SyncStatus';
import {useAppSelector} from '../../Stores/Hooks';
import {SyncActions} from '../../Stores/Sync/Actions';
import {selectSyncStatus} from '../../Stores/Sync/Selectors';
import {Colors, CommonStyles} from '../../Theme';
import type {ScreenProps} from '../Root/Routes';
import {FailedItemCard} from './FailedItemCard';
import {HiddenTapCard} from './HiddenTapCard';
import {styles} from './SyncStatusScreenStyle';
import {SyncSummary} from './SyncSummary';

type Row =
  | {kind: 'section'; key: 'hidden' | 'failed'}
  | {kind: 'hiddenTap'; key: string; tap: HiddenTap}
  | {kind: 'failedItem'; key: string; item: FailedItem};

export function SyncStatusScreen({navigation}: ScreenProps<'SyncStatus'>) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const status = useAppSelector(selectSyncStatus);
  return (
    <Screen
      header={<HeaderBar title={t('syncStatus.title')} onBack={navigation.goBack} />}
      footer={
        status.failedItems.length > 1 && (
          <Button
            label={t('syncStatus.failed.retryAll')}
            icon="refresh"
            variant={status.hiddenTaps.length > 0 ? 'secondary' : 'primary'}
            onPress={() => dispatch(SyncActions.syncNow())}
          />
        )
      }
    >
      <FlatList
        data={buildRows(status)}
        renderItem={({item: row}) => <ProblemRow row={row} />}
        contentContainerStyle={CommonStyles.scrollContent}
        ListEmptyComponent={<NoProblems />}
      />
    </Screen>
  );
}

function buildRows({hiddenTaps, failedItems}: SyncStatus): Row[] {
  const rows: Row[] = [];
  if (hiddenTaps.length > 0) {
    rows.push({kind: 'section', key: 'hidden'});
    hiddenTaps.forEach(tap => rows.push({kind: 'hiddenTap', key: tap.tapId, tap}));
  }
  if (failedItems.length > 0) {
    rows.push({kind: 'section', key: 'failed'});
    failedItems.forEach(item => rows.push({kind: 'failedItem', key: getRecordKey(item), item}));
  }
  return rows;
}

function ProblemRow({row}: {row: Row}) {
  const {t} = useTranslation();
  switch (row.kind) {
    case 'hiddenTap':
      return <HiddenTapCard tap={row.tap} />;
    case 'failedItem':
      return <FailedItemCard item={row.item} />;
    case 'section':
      return (
        <View style={styles.sectionHeader}>
          <SectionLabel text={t(`syncStatus.${row.key}.title`)} />
          <AppText color={Colors.textMuted}>{t(`syncStatus.${row.key}.introduction`)}</AppText>
        </View>
      );
  }
}

// A retried item leaves the list before it is sent, so the summary shows how that goes.
function NoProblems() {
  const {t} = useTranslation();
  return (
    <View style={CommonStyles.fill}>
      <SyncSummary />
      <EmptyState
        icon="check-all"
        title={t('syncStatus.emptyTitle')}
        message={t('syncStatus.emptyMessage')}
      />
    </View>
  );
}
