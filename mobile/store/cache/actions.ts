import { createAction } from '@reduxjs/toolkit';

/** One answer of the server, as stored on the device. */
export interface CachedAnswer {
  cacheKey: string;
  /** RTK Query's own entry: endpoint, arguments, data and the time that it arrived. */
  entry: {
    status: 'fulfilled';
    endpointName: string;
    originalArgs: unknown;
    requestId: string;
    fulfilledTimeStamp: number;
    data: unknown;
  };
  tags: { type: string; id?: string | number }[];
}

export const cacheRestored = createAction<CachedAnswer[]>('cache/restored');
