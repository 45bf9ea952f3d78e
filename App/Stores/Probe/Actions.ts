import {createAction} from '@reduxjs/toolkit';

import type {ProbeReading} from '../../Models/Probe';

export const ProbeActions = {
  /** Dispatched once for each value of the connected probe, as it arrives. */
  readingReceived: createAction<ProbeReading>('probe/readingReceived'),
};
