import {useCallback, useRef, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import type {Request, RequestOutcome} from './Request';
import type {RootState} from './RootState';

export const useAppSelector = useSelector.withTypes<RootState>();

/**
 * Returns a function that sends the request, and whether one is pending. A call while another is
 * pending sends nothing and fails silently, so a double tap never creates two records.
 */
export function useRequest<Payload, Value>(
  request: Request<Payload, Value>,
): [(payload: Payload) => Promise<RequestOutcome<Value>>, boolean] {
  const dispatch = useDispatch();
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  const sendRequest = useCallback(
    async (payload: Payload): Promise<RequestOutcome<Value>> => {
      if (isPendingRef.current) {
        return {isOk: false};
      }
      isPendingRef.current = true;
      setIsPending(true);
      const outcome = await new Promise<RequestOutcome<Value>>(resolve => {
        dispatch(request(payload, resolve));
      });
      isPendingRef.current = false;
      setIsPending(false);
      return outcome;
    },
    [dispatch, request],
  );

  return [sendRequest, isPending];
}
