import {useCallback, useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';

import type {CameraPermission} from '../../Models/CameraPermission';
import {useAppSelector, useRequest} from '../../Stores/Hooks';
import {PhoneActions} from '../../Stores/Phone/Actions';
import {selectIsForeground} from '../../Stores/Phone/Selectors';
import {TapActions} from '../../Stores/Tap/Actions';

/** Requests the permission on mount and on return from the settings. `access` is null until then. */
export function useCameraAccess() {
  const dispatch = useDispatch();
  const isForeground = useAppSelector(selectIsForeground);
  const [requestCameraAccess] = useRequest(TapActions.requestCameraAccess);
  const [access, setAccess] = useState<CameraPermission | null>(null);
  // Android's permission dialog pauses the app, so a request on every return would loop.
  const isRequestDueRef = useRef(true);

  const requestAccess = useCallback(async () => {
    setAccess(null);
    const outcome = await requestCameraAccess();
    setAccess(outcome.isOk ? outcome.value : 'unavailable');
  }, [requestCameraAccess]);

  useEffect(() => {
    if (isForeground && isRequestDueRef.current) {
      isRequestDueRef.current = false;
      void requestAccess();
    }
  }, [isForeground, requestAccess]);

  return {
    access,
    requestAccess,
    markUnavailable: () => setAccess('unavailable'),
    openSettings() {
      isRequestDueRef.current = true;
      dispatch(PhoneActions.openAppSettings());
    },
  };
}
