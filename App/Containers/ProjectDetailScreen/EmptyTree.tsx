import {useTranslation} from 'react-i18next';

import {RowCard} from '../../Components/Card';
import {EmptyState} from '../../Components/EmptyState';
import {ListRow} from '../../Components/ListRow';
import {styles} from './ProjectDetailScreenStyle';
import {buildAddMenu} from './TreeMenus';
import type {TreeActions} from './useTreeActions';

type Props = {isReadOnly: boolean; isFiltered: boolean; actions: TreeActions};

export function EmptyTree({isReadOnly, isFiltered, actions}: Props) {
  const {t} = useTranslation();
  if (isFiltered) {
    return <EmptyState icon="filter-check-outline" title={t('structure.noMatch')} />;
  }
  if (isReadOnly) {
    return <EmptyState icon="office-building-outline" title={t('structure.emptyArchived')} />;
  }
  return (
    <RowCard style={styles.emptyTree}>
      <ListRow title={t('structure.emptyTitle')} subtitle={t('structure.emptyMessage')} />
      {buildAddMenu(t, null, actions).map(item => (
        <ListRow key={item.label} icon={item.icon} title={item.label} onPress={item.onSelect} />
      ))}
    </RowCard>
  );
}
