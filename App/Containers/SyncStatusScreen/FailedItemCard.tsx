import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';

import {AppText} from '../../Components/AppText';
import {Card} from '../../Components/Card';
import type {IconName} from '../../Components/Icon';
import {IconButton} from '../../Components/IconButton';
import type {Entity} from '../../Models/Records';
import {getRecordKey} from '../../Models/SyncRecords';
import type {FailedItem} from '../../Models/SyncStatus';
import {SyncActions} from '../../Stores/Sync/Actions';
import {Colors} from '../../Theme';
import {ItemHeadline} from './ItemHeadline';
import {styles} from './SyncStatusScreenStyle';

const ENTITY_ICONS: Record<Entity, IconName> = {
  project: 'office-building-outline',
  contact: 'account-outline',
  location: 'door',
  tap: 'faucet',
  photo: 'image-outline',
  run: 'thermometer',
  skip: 'minus-circle-outline',
  report: 'file-pdf-box',
  profile: 'card-account-details-outline',
};

export function FailedItemCard({item}: {item: FailedItem}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const name = t(`syncStatus.itemName.${item.entity}`, {
    name: item.name ?? t('syncStatus.itemName.unknownTap'),
  });
  return (
    <Card>
      <ItemHeadline
        icon={ENTITY_ICONS[item.entity]}
        title={name}
        projectName={item.projectName}
        locationName={item.locationName}
      >
        <IconButton
          icon="refresh"
          label={t('syncStatus.failed.retry', {name})}
          onPress={() => dispatch(SyncActions.retryItem(getRecordKey(item)))}
        />
      </ItemHeadline>
      <View style={styles.textStack}>
        <AppText color={Colors.failed}>{t(`syncStatus.reason.${item.reason}`)}</AppText>
        {item.detail ? (
          <AppText variant="caption" color={Colors.textMuted} selectable>
            {item.detail}
          </AppText>
        ) : null}
      </View>
    </Card>
  );
}
