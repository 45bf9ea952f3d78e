import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';

import type {Location, LocationKind} from '../../Models/Records';
import type {Move} from '../../Models/StructureChanges';
import {useRequest} from '../../Stores/Hooks';
import {StructureActions} from '../../Stores/Structure/Actions';
import type {Navigation} from '../Root/Routes';
import {useConfirmReopen} from '../Shared/useConfirmReopen';
import {useStartWizard} from '../Shared/useStartWizard';
import type {LocationEdit} from './LocationDialog';

export type TreeActions = ReturnType<typeof useTreeActions>;

/** What the tree's rows can do. The result is stable, so that memoized rows do not re-render. */
export function useTreeActions(
  projectId: string,
  toggleLocation: (locationId: string) => void,
  editLocation: (edit: LocationEdit) => void,
) {
  const navigation = useNavigation<Navigation>();
  const confirmReopen = useConfirmReopen();
  const startWizard = useStartWizard();
  const [requestMove] = useRequest(StructureActions.move);

  return useMemo(
    () => ({
      toggleLocation,
      editLocation,
      openTap: (tapId: string) => navigation.navigate('TapEditor', {projectId, tapId}),
      addTap: ({id: locationId}: Location) =>
        navigation.navigate('TapEditor', {projectId, locationId}),
      addMany: (parentId: string | null, kind: LocationKind) =>
        navigation.navigate('AddMany', {projectId, parentId, kind}),
      startRun: ({id: locationId}: Location) => startWizard({projectId, locationId}),
      async moveRow(move: Move) {
        if (await confirmReopen()) {
          await requestMove({...move, projectId});
        }
      },
    }),
    [projectId, toggleLocation, editLocation, navigation, confirmReopen, startWizard, requestMove],
  );
}
