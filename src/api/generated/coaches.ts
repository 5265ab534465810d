/**
 * Generated from server/openapi.json by `npm run generate:client`.
 */
import type {
  AppointCoachBody,
  Coach,
  ConfirmationBody,
  ListCoachesParams,
  PageCoach,
  UpdateCoachBody
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary List a club's published coaches, lowest rate first
 */
export const listCoaches = (
    id: string,
    params?: ListCoachesParams,
 options?: SecondParameter<typeof sendRequest<PageCoach>>,) => {
      return sendRequest<PageCoach>(
      {url: `/clubs/${encodeURIComponent(String(id))}/coaches`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Make a member a coach, or change a coach's rate
 */
export const appointCoach = (
    id: string,
    appointCoachBody: AppointCoachBody,
 options?: SecondParameter<typeof sendRequest<Coach>>,) => {
      return sendRequest<Coach>(
      {url: `/clubs/${encodeURIComponent(String(id))}/coaches`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: appointCoachBody
    },
      options);
    }
  /**
 * @summary Get a published coach, or the caller's own profile
 */
export const getCoach = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Coach>>,) => {
      return sendRequest<Coach>(
      {url: `/coaches/${encodeURIComponent(String(id))}`, method: 'GET'
    },
      options);
    }
  /**
 * @summary Edit or publish the caller's coach profile
 */
export const updateCoach = (
    id: string,
    updateCoachBody: UpdateCoachBody,
 options?: SecondParameter<typeof sendRequest<Coach>>,) => {
      return sendRequest<Coach>(
      {url: `/coaches/${encodeURIComponent(String(id))}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: updateCoachBody
    },
      options);
    }
  /**
 * If the coach has lessons, fails with `confirmation_required` until `confirmed` is true.
 * @summary Remove a coach, cancelling and refunding their lessons
 */
export const removeCoach = (
    id: string,
    confirmationBody: ConfirmationBody,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/coaches/${encodeURIComponent(String(id))}/remove`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: confirmationBody
    },
      options);
    }
  export type ListCoachesResult = NonNullable<Awaited<ReturnType<typeof listCoaches>>>
export type AppointCoachResult = NonNullable<Awaited<ReturnType<typeof appointCoach>>>
export type GetCoachResult = NonNullable<Awaited<ReturnType<typeof getCoach>>>
export type UpdateCoachResult = NonNullable<Awaited<ReturnType<typeof updateCoach>>>
export type RemoveCoachResult = NonNullable<Awaited<ReturnType<typeof removeCoach>>>
