import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListRow} from '../../Components/ListRow';
import {useAppSelector} from '../../Stores/Hooks';
import {selectFailedItemCount, selectHiddenRunCount} from '../../Stores/Sync/Selectors';
import {Colors} from '../../Theme';
import type {Navigation} from '../Root/Routes';

/** The rows of a RowCard that lead to the SyncStatus screen; none when all is well. */
export function useProblemRows(): ReactElement[] {
  const {t} = useTranslation();
  const navigation = useNavigation<Navigation>();
  const failedItemCount = useAppSelector(selectFailedItemCount);
  const hiddenRunCount = useAppSelector(selectHiddenRunCount);

  const problems = [
    {key: 'hiddenRuns', count: hiddenRunCount, icon: 'eye-off-outline', color: Colors.skipped},
    {key: 'failedItems', count: failedItemCount, icon: 'sync-alert', color: Colors.failed},
  ] as const;

  return problems
    .filter(({count}) => count > 0)
    .map(({key, count, icon, color}) => (
      <ListRow
        key={key}
        icon={icon}
        iconColor={color}
        title={t(`syncSummary.${key}`, {count})}
        onPress={() => navigation.navigate('SyncStatus')}
      />
    ));
}
