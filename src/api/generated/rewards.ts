/**
 * Generated from server/openapi.json by `npm run generate:client`.
 */
import type {
  ListMyRewardEntriesParams,
  PageRewardEntry
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary List the caller's points history at a club, newest first
 */
export const listMyRewardEntries = (
    id: string,
    params?: ListMyRewardEntriesParams,
 options?: SecondParameter<typeof sendRequest<PageRewardEntry>>,) => {
      return sendRequest<PageRewardEntry>(
      {url: `/clubs/${encodeURIComponent(String(id))}/rewards`, method: 'GET',
        params
    },
      options);
    }
  export type ListMyRewardEntriesResult = NonNullable<Awaited<ReturnType<typeof listMyRewardEntries>>>
