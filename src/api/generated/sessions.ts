/**
 * Generated from server/openapi.json by `npm run generate:client`.
 */
import type {
  CancelSessionBody,
  CreateSessionBody,
  CreateSessionEntryBody,
  ListClubSessionsParams,
  ListMySessionsParams,
  PageSessionSummary,
  SearchSessionsParams,
  SessionDetail,
  SessionEntry,
  UpdateSessionBody
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary List a club's scheduled and live sessions, soonest first
 */
export const listClubSessions = (
    id: string,
    params?: ListClubSessionsParams,
 options?: SecondParameter<typeof sendRequest<PageSessionSummary>>,) => {
      return sendRequest<PageSessionSummary>(
      {url: `/clubs/${encodeURIComponent(String(id))}/sessions`, method: 'GET',
        params
    },
      options);
    }
  /**
 * If a court is taken, nothing is created and the response is 409 `slot_taken`, whose `details`
 * hold `conflicts [{ start, courtLabels }]` and `availableCount`.
 * @summary Create a session or a weekly series, and return the first session
 */
export const createSession = (
    id: string,
    createSessionBody: CreateSessionBody,
 options?: SecondParameter<typeof sendRequest<SessionDetail>>,) => {
      return sendRequest<SessionDetail>(
      {url: `/clubs/${encodeURIComponent(String(id))}/sessions`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: createSessionBody
    },
      options);
    }
  /**
 * @summary List the scheduled and live sessions in which the caller has an entry, soonest first
 */
export const listMySessions = (
    params?: ListMySessionsParams,
 options?: SecondParameter<typeof sendRequest<PageSessionSummary>>,) => {
      return sendRequest<PageSessionSummary>(
      {url: `/me/sessions`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Leave a session or its waitlist, with a refund of any payment
 */
export const cancelSessionEntry = (
    id: string,
 options?: SecondParameter<typeof sendRequest<SessionEntry>>,) => {
      return sendRequest<SessionEntry>(
      {url: `/session-entries/${encodeURIComponent(String(id))}/cancel`, method: 'POST'
    },
      options);
    }
  /**
 * @summary Give up joined spots after the cancellation deadline, with no refund
 */
export const releaseSessionEntry = (
    id: string,
 options?: SecondParameter<typeof sendRequest<SessionEntry>>,) => {
      return sendRequest<SessionEntry>(
      {url: `/session-entries/${encodeURIComponent(String(id))}/release`, method: 'POST'
    },
      options);
    }
  /**
 * @summary Remove a party from a session, with a refund whatever the deadline is
 */
export const removeSessionEntry = (
    id: string,
 options?: SecondParameter<typeof sendRequest<SessionEntry>>,) => {
      return sendRequest<SessionEntry>(
      {url: `/session-entries/${encodeURIComponent(String(id))}/remove`, method: 'POST'
    },
      options);
    }
  /**
 * @summary List the scheduled and live sessions of the caller's clubs and of an area, soonest first
 */
export const searchSessions = (
    params?: SearchSessionsParams,
 options?: SecondParameter<typeof sendRequest<PageSessionSummary>>,) => {
      return sendRequest<PageSessionSummary>(
      {url: `/sessions`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Get a session with its players and the caller's entry
 */
export const getSession = (
    id: string,
 options?: SecondParameter<typeof sendRequest<SessionDetail>>,) => {
      return sendRequest<SessionDetail>(
      {url: `/sessions/${encodeURIComponent(String(id))}`, method: 'GET'
    },
      options);
    }
  /**
 * A new time notifies the players, and a higher capacity promotes from the waitlist.
 * @summary Edit one session
 */
export const updateSession = (
    id: string,
    updateSessionBody: UpdateSessionBody,
 options?: SecondParameter<typeof sendRequest<SessionDetail>>,) => {
      return sendRequest<SessionDetail>(
      {url: `/sessions/${encodeURIComponent(String(id))}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: updateSessionBody
    },
      options);
    }
  /**
 * @summary Cancel a session, and refund and notify its players
 */
export const cancelSession = (
    id: string,
    cancelSessionBody: CancelSessionBody,
 options?: SecondParameter<typeof sendRequest<SessionDetail>>,) => {
      return sendRequest<SessionDetail>(
      {url: `/sessions/${encodeURIComponent(String(id))}/cancel`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: cancelSessionBody
    },
      options);
    }
  /**
 * A party that fits is held for 10 minutes, until checkout. Repeating the request returns the
 * same entry.
 * @summary Join a session, or its waitlist if the party does not fit
 */
export const createSessionEntry = (
    id: string,
    createSessionEntryBody: CreateSessionEntryBody,
 options?: SecondParameter<typeof sendRequest<SessionEntry>>,) => {
      return sendRequest<SessionEntry>(
      {url: `/sessions/${encodeURIComponent(String(id))}/entries`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: createSessionEntryBody
    },
      options);
    }
  export type ListClubSessionsResult = NonNullable<Awaited<ReturnType<typeof listClubSessions>>>
export type CreateSessionResult = NonNullable<Awaited<ReturnType<typeof createSession>>>
export type ListMySessionsResult = NonNullable<Awaited<ReturnType<typeof listMySessions>>>
export type CancelSessionEntryResult = NonNullable<Awaited<ReturnType<typeof cancelSessionEntry>>>
export type ReleaseSessionEntryResult = NonNullable<Awaited<ReturnType<typeof releaseSessionEntry>>>
export type RemoveSessionEntryResult = NonNullable<Awaited<ReturnType<typeof removeSessionEntry>>>
export type SearchSessionsResult = NonNullable<Awaited<ReturnType<typeof searchSessions>>>
export type GetSessionResult = NonNullable<Awaited<ReturnType<typeof getSession>>>
export type UpdateSessionResult = NonNullable<Awaited<ReturnType<typeof updateSession>>>
export type CancelSessionResult = NonNullable<Awaited<ReturnType<typeof cancelSession>>>
export type CreateSessionEntryResult = NonNullable<Awaited<ReturnType<typeof createSessionEntry>>>
