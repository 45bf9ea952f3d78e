import {createAction} from '@reduxjs/toolkit';

/** A failed request has already shown its notice. */
export type RequestOutcome<Value> = {isOk: true; value: Value} | {isOk: false};

export type Request<Payload, Value> = ReturnType<typeof createRequest<Payload, Value>>;

/** An action whose sender awaits the saga's answer. See `useRequest` and `takeRequest`. */
export function createRequest<Payload = void, Value = void>(type: string) {
  return createAction(
    type,
    (payload: Payload, respond: (outcome: RequestOutcome<Value>) => void) => ({
      payload,
      meta: {respond},
    }),
  );
}
