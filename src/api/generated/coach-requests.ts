/**
 * Generated from server/openapi.json by `npm run generate:client`.
 */
import type {
  CoachRequest,
  CreateCoachRequestBody,
  ListCoachInboxParams,
  ListMyCoachRequestsParams,
  PageCoachRequest,
  ProposeLessonTimeBody
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary Request a lesson
 */
export const createCoachRequest = (
    createCoachRequestBody: CreateCoachRequestBody,
 options?: SecondParameter<typeof sendRequest<CoachRequest>>,) => {
      return sendRequest<CoachRequest>(
      {url: `/coach-requests`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: createCoachRequestBody
    },
      options);
    }
  /**
 * @summary Get a request as its player or its coach
 */
export const getCoachRequest = (
    id: string,
 options?: SecondParameter<typeof sendRequest<CoachRequest>>,) => {
      return sendRequest<CoachRequest>(
      {url: `/coach-requests/${encodeURIComponent(String(id))}`, method: 'GET'
    },
      options);
    }
  /**
 * Reserves a court, or fails with `coach_unavailable` or `no_free_court`.
 * @summary Accept a request as the coach, or a proposed time as the player
 */
export const acceptCoachRequest = (
    id: string,
 options?: SecondParameter<typeof sendRequest<CoachRequest>>,) => {
      return sendRequest<CoachRequest>(
      {url: `/coach-requests/${encodeURIComponent(String(id))}/accept`, method: 'POST'
    },
      options);
    }
  /**
 * The cancellation deadline binds the player and not the coach.
 * @summary Cancel a request or a lesson, with a refund
 */
export const cancelCoachRequest = (
    id: string,
 options?: SecondParameter<typeof sendRequest<CoachRequest>>,) => {
      return sendRequest<CoachRequest>(
      {url: `/coach-requests/${encodeURIComponent(String(id))}/cancel`, method: 'POST'
    },
      options);
    }
  /**
 * @summary Decline a request as the coach, or a proposed time as the player
 */
export const declineCoachRequest = (
    id: string,
 options?: SecondParameter<typeof sendRequest<CoachRequest>>,) => {
      return sendRequest<CoachRequest>(
      {url: `/coach-requests/${encodeURIComponent(String(id))}/decline`, method: 'POST'
    },
      options);
    }
  /**
 * @summary Propose another time as the coach
 */
export const proposeLessonTime = (
    id: string,
    proposeLessonTimeBody: ProposeLessonTimeBody,
 options?: SecondParameter<typeof sendRequest<CoachRequest>>,) => {
      return sendRequest<CoachRequest>(
      {url: `/coach-requests/${encodeURIComponent(String(id))}/propose`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: proposeLessonTimeBody
    },
      options);
    }
  /**
 * @summary List the caller's open requests and upcoming lessons as a coach, earliest first
 */
export const listCoachInbox = (
    params?: ListCoachInboxParams,
 options?: SecondParameter<typeof sendRequest<PageCoachRequest>>,) => {
      return sendRequest<PageCoachRequest>(
      {url: `/me/coach-inbox`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary List the caller's requests as a player, latest lesson time first
 */
export const listMyCoachRequests = (
    params?: ListMyCoachRequestsParams,
 options?: SecondParameter<typeof sendRequest<PageCoachRequest>>,) => {
      return sendRequest<PageCoachRequest>(
      {url: `/me/coach-requests`, method: 'GET',
        params
    },
      options);
    }
  export type CreateCoachRequestResult = NonNullable<Awaited<ReturnType<typeof createCoachRequest>>>
export type GetCoachRequestResult = NonNullable<Awaited<ReturnType<typeof getCoachRequest>>>
export type AcceptCoachRequestResult = NonNullable<Awaited<ReturnType<typeof acceptCoachRequest>>>
export type CancelCoachRequestResult = NonNullable<Awaited<ReturnType<typeof cancelCoachRequest>>>
export type DeclineCoachRequestResult = NonNullable<Awaited<ReturnType<typeof declineCoachRequest>>>
export type ProposeLessonTimeResult = NonNullable<Awaited<ReturnType<typeof proposeLessonTime>>>
export type ListCoachInboxResult = NonNullable<Awaited<ReturnType<typeof listCoachInbox>>>
export type ListMyCoachRequestsResult = NonNullable<Awaited<ReturnType<typeof listMyCoachRequests>>>
