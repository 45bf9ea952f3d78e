import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from '../../Components/ConfirmDialog';
import {listTapsInTreeOrder, type LocationNode} from '../../Models/LocationTree';
import {useAppSelector, useRequest} from '../../Stores/Hooks';
import {selectHistoryByTapId} from '../../Stores/OpenProject/Selectors';
import {StructureActions} from '../../Stores/Structure/Actions';
import {useReopenWarning} from '../Shared/useReopenWarning';

type Props = {node: LocationNode; onClose: () => void};

export function DeleteLocationDialog({node, onClose}: Props) {
  const {t} = useTranslation();
  const [deleteLocation] = useRequest(StructureActions.deleteLocation);
  const historyByTapId = useAppSelector(selectHistoryByTapId);
  const taps = listTapsInTreeOrder([node]);
  const runs = taps
    .flatMap(({tap}) => historyByTapId.get(tap.id) ?? [])
    .filter(entry => entry.kind === 'run');
  const cascadeMessage = t('structure.deleteCascade', {
    taps: t('structure.tapCount', {count: taps.length}),
    runs: t('structure.runCount', {count: runs.length}),
  });
  const noTapsMessage = t(
    node.children.length > 0 ? 'structure.deleteWithoutTaps' : 'structure.deleteEmpty',
  );
  const message = useReopenWarning([taps.length > 0 ? cascadeMessage : noTapsMessage]);
  return (
    <ConfirmDialog
      title={t('projectActions.deleteTitle', {name: node.location.name})}
      message={message}
      confirmLabel={t('common.delete')}
      isDestructive
      onAnswer={async isConfirmed => {
        onClose();
        if (isConfirmed) {
          await deleteLocation(node.location);
        }
      }}
    />
  );
}
