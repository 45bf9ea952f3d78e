import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {TapActions} from '../../Stores/Tap/Actions';
import type {TapDetails} from '../../Stores/Tap/InitialState';
import {selectTapDetails} from '../../Stores/Tap/Selectors';

/** Opens the tap whenever the screen has the focus. Null until it is loaded. */
export function useTapDetails(tapId: string): TapDetails | null {
  const dispatch = useDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(TapActions.open(tapId));
    }, [dispatch, tapId]),
  );
  return useAppSelector(state => selectTapDetails(state, tapId));
}
