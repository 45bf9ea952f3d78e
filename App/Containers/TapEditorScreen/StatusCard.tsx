import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../Components/AppText';
import {Card} from '../../Components/Card';
import {StatusBadge} from '../../Components/StatusBadge';
import {useFormatter} from '../../Localization/useFormatter';
import {getDecidingEntry, getTapStatus} from '../../Models/TapStatus';
import {useAppSelector} from '../../Stores/Hooks';
import {selectHistoryByTapId} from '../../Stores/OpenProject/Selectors';
import {CommonStyles} from '../../Theme';

export function StatusCard({tapId}: {tapId: string}) {
  const {t} = useTranslation();
  const {formatRunOutcome} = useFormatter();
  const history = useAppSelector(state => selectHistoryByTapId(state).get(tapId));
  const entry = getDecidingEntry(history);

  function describeStatus() {
    if (!entry) {
      return t('tapHistory.noResult');
    }
    return entry.kind === 'run' ? formatRunOutcome(entry.record) : entry.record.note;
  }

  return (
    <Card>
      <View accessible testID="tap-status" style={CommonStyles.row}>
        <AppText variant="bodyStrong" numberOfLines={2} style={CommonStyles.fill}>
          {describeStatus()}
        </AppText>
        <StatusBadge status={getTapStatus(history)} />
      </View>
    </Card>
  );
}
