import clamp from 'lodash/clamp';

import type {Clock} from '../Services/Clock';

export type TimedResponse<Response> = Response & {serverTimeMs: number; clockOffsetMs: number};

/**
 * The server read its clock at some moment of the request. Of the offsets that this allows, the
 * one nearest to zero is taken, so a slow response never shifts a correct clock.
 */
export async function measureClockOffset<Response extends {serverTime: string}>(
  clock: Clock,
  sendRequest: () => Promise<Response>,
): Promise<TimedResponse<Response>> {
  const sentAt = clock.getInstant().wallMs;
  const response = await sendRequest();
  const receivedAt = clock.getInstant().wallMs;
  const serverTimeMs = Date.parse(response.serverTime);
  const clockOffsetMs = Math.round(clamp(0, serverTimeMs - receivedAt, serverTimeMs - sentAt));
  return {...response, serverTimeMs, clockOffsetMs};
}
