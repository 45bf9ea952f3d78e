import {useState} from 'react';

import {useRequest} from '../../Stores/Hooks';
import {TapActions, type TapReference} from '../../Stores/Tap/Actions';

export function useLibraryImport() {
  const [addLibraryPhotos, isImporting] = useRequest(TapActions.addLibraryPhotos);
  const [isLibraryDenied, setIsLibraryDenied] = useState(false);

  /** Opens the system picker, and resolves to whether a photo was added. */
  async function importPhotos(tap: TapReference): Promise<boolean> {
    const outcome = await addLibraryPhotos(tap);
    setIsLibraryDenied(outcome.isOk && outcome.value === 'denied');
    return outcome.isOk && outcome.value === 'added';
  }

  return {importPhotos, isImporting, isLibraryDenied};
}
