import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../Components/Button';
import {IconButton} from '../../Components/IconButton';
import {OverflowMenu} from '../../Components/OverflowMenu';
import {SectionLabel} from '../../Components/SectionLabel';
import type {TapStatus} from '../../Models/TapStatus';
import {CommonStyles} from '../../Theme';
import type {TreeMode} from './LocationRow';
import {styles} from './ProjectDetailScreenStyle';
import {buildAddMenu} from './TreeMenus';
import type {TreeActions} from './useTreeActions';

type Props = {
  mode: TreeMode;
  statusFilter: TapStatus | null;
  actions: TreeActions;
  onClearFilter: () => void;
  onReorder: () => void;
};

export function TreeToolbar({mode, statusFilter, actions, onClearFilter, onReorder}: Props) {
  const {t} = useTranslation();
  const title = t(mode === 'reorder' ? 'structure.reorderTitle' : 'structure.title');
  return (
    <View style={styles.toolbar}>
      <View style={CommonStyles.fill}>
        <SectionLabel
          text={
            statusFilter ? t('structure.filter', {status: t(`tapStatus.${statusFilter}`)}) : title
          }
        />
      </View>
      {statusFilter && (
        <Button
          variant="text"
          label={t('structure.showAll')}
          onPress={onClearFilter}
          style={styles.showAllButton}
        />
      )}
      {mode === 'edit' && !statusFilter && (
        <>
          <OverflowMenu
            icon="plus"
            label={t('structure.addToProject')}
            items={buildAddMenu(t, null, actions)}
          />
          <IconButton icon="swap-vertical" label={t('structure.reorder')} onPress={onReorder} />
        </>
      )}
    </View>
  );
}
