import {buffers, eventChannel, type EventChannel} from 'redux-saga';
import {call, put, takeEvery, type SagaGenerator} from 'typed-redux-saga';

import {ArchivedProjectError} from '../Models/ProjectWriteRules';
import type {Services} from '../Services/Services';
import type {Unsubscribe} from '../Services/Unsubscribe';
import {NoticeActions} from '../Stores/Notice/Actions';
import type {Request, RequestOutcome} from '../Stores/Request';

/** Enter a saga that yields in `finally` through `call`: a bare `yield*` loses a cancellation. */
export type Saga<Value = void> = SagaGenerator<Value>;

/** Answers each request with the worker's value. When the worker throws, shows a notice. */
export function* takeRequest<Payload, Value>(
  services: Services,
  request: Request<Payload, Value>,
  worker: (payload: Payload) => Saga<Value> | Promise<Value>,
): Saga {
  yield* takeEvery(request, function* ({payload, meta}) {
    let outcome: RequestOutcome<Value> = {isOk: false};
    try {
      outcome = {isOk: true, value: (yield* call(() => worker(payload))) as Value};
    } catch (error) {
      yield* showFailure(services, error);
    } finally {
      meta.respond(outcome);
    }
  });
}

export function* showFailure(services: Services, error: unknown): Saga {
  if (error instanceof ArchivedProjectError) {
    yield* put(NoticeActions.show({tone: 'negative', messageKey: 'errors.archived'}));
    return;
  }
  services.crashReporter.recordError('app', error);
  yield* put(NoticeActions.show({tone: 'negative', messageKey: 'errors.requestFailed'}));
}

/** A channel that loses no event. Closing it unsubscribes. `take` throws an Error event. */
export function createSubscriptionChannel<Event extends NonNullable<unknown>>(
  subscribe: (listener: (event: Event) => void) => Unsubscribe,
): EventChannel<Event> {
  return eventChannel<Event>(subscribe, buffers.expanding());
}
