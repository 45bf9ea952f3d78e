import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';

import type {Move} from '../../Models/StructureChanges';
import {useRequest} from '../../Stores/Hooks';
import {StructureActions} from '../../Stores/Structure/Actions';
import type {Navigation} from '../Root/Routes';
import {useConfirmReopen} from '../Shared/useConfirmReopen';
import {useStartWizard} from '../Shared/useStartWizard';
import type {LocationEdit} from './LocationDialog';

export type TreeActions = ReturnType<typeof useTreeActions>;

type Callbacks = {
  toggleLocation: (locationId: string) => void;
  setLocationEdit: (edit: LocationEdit) => void;
  expectAddition: () => void;
};

/** What the tree's rows can do. The result is stable, so that memoized rows do not re-render. */
export function useTreeActions(
  projectId: string,
  {toggleLocation, setLocationEdit, expectAddition}: Callbacks,
) {
  const navigation = useNavigation<Navigation>();
  const confirmReopen = useConfirmReopen();
  const startWizard = useStartWizard();
  const [requestMove] = useRequest(StructureActions.move);

  return useMemo(
    () => ({
      toggleLocation,
      editLocation(edit: LocationEdit) {
        expectAddition();
        setLocationEdit(edit);
      },
      openTap(tapId: string) {
        expectAddition();
        navigation.navigate('TapEditor', {projectId, tapId});
      },
      addTap(locationId: string) {
        expectAddition();
        navigation.navigate('TapEditor', {projectId, locationId});
      },
      addMany(parentId: string | null) {
        expectAddition();
        navigation.navigate('AddMany', {projectId, parentId});
      },
      startRun: (locationId: string) => startWizard({projectId, locationId}),
      async moveRow(move: Move) {
        if (await confirmReopen()) {
          await requestMove({...move, projectId});
        }
      },
    }),
    [
      projectId,
      toggleLocation,
      setLocationEdit,
      expectAddition,
      navigation,
      confirmReopen,
      startWizard,
      requestMove,
    ],
  );
}
