/**
 * Generated from server/openapi.json by `npm run generate:client`.
 */
import type {
  ListMyGamesParams,
  PageGame
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary List the caller's open-play games and crew matches, newest first
 */
export const listMyGames = (
    params?: ListMyGamesParams,
 options?: SecondParameter<typeof sendRequest<PageGame>>,) => {
      return sendRequest<PageGame>(
      {url: `/me/games`, method: 'GET',
        params
    },
      options);
    }
  export type ListMyGamesResult = NonNullable<Awaited<ReturnType<typeof listMyGames>>>
