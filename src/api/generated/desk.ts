/**
 * Generated from server/openapi.json by `npm run generate:client`.
 */
import type {
  DeskTotals,
  ListDeskBalancesParams,
  ListDeskEventsParams,
  PageDeskBalance,
  PageDeskEvent,
  SettlePaymentsBody
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary List what staff collected, wrote off and returned, newest first
 */
export const listDeskEvents = (
    id: string,
    params?: ListDeskEventsParams,
 options?: SecondParameter<typeof sendRequest<PageDeskEvent>>,) => {
      return sendRequest<PageDeskEvent>(
      {url: `/clubs/${encodeURIComponent(String(id))}/desk/activity`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary List what is due or owed back, by player
 */
export const listDeskBalances = (
    id: string,
    params: ListDeskBalancesParams,
 options?: SecondParameter<typeof sendRequest<PageDeskBalance>>,) => {
      return sendRequest<PageDeskBalance>(
      {url: `/clubs/${encodeURIComponent(String(id))}/desk/balances`, method: 'GET',
        params
    },
      options);
    }
  /**
 * Either every payment changes or none does. Repeating the request has no second effect.
 * @summary Mark payments as collected, written off or returned
 */
export const settlePayments = (
    id: string,
    settlePaymentsBody: SettlePaymentsBody,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/clubs/${encodeURIComponent(String(id))}/desk/settlements`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: settlePaymentsBody
    },
      options);
    }
  /**
 * @summary Get the amounts that are due at the club and owed back to players
 */
export const getDeskTotals = (
    id: string,
 options?: SecondParameter<typeof sendRequest<DeskTotals>>,) => {
      return sendRequest<DeskTotals>(
      {url: `/clubs/${encodeURIComponent(String(id))}/desk/totals`, method: 'GET'
    },
      options);
    }
  export type ListDeskEventsResult = NonNullable<Awaited<ReturnType<typeof listDeskEvents>>>
export type ListDeskBalancesResult = NonNullable<Awaited<ReturnType<typeof listDeskBalances>>>
export type SettlePaymentsResult = NonNullable<Awaited<ReturnType<typeof settlePayments>>>
export type GetDeskTotalsResult = NonNullable<Awaited<ReturnType<typeof getDeskTotals>>>
