/**
 * Generated from server/openapi.json by `npm run generate:client`.
 */
import type {
  Closure,
  ConfirmationBody,
  CreateClosureBody,
  ListClosuresParams,
  PageClosure,
  UpdateOpeningHoursBody
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary Reopen a closure's courts
 */
export const deleteClosure = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/closures/${encodeURIComponent(String(id))}`, method: 'DELETE'
    },
      options);
    }
  /**
 * @summary List the closures that have not ended, earliest first
 */
export const listClosures = (
    id: string,
    params?: ListClosuresParams,
 options?: SecondParameter<typeof sendRequest<PageClosure>>,) => {
      return sendRequest<PageClosure>(
      {url: `/clubs/${encodeURIComponent(String(id))}/closures`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Close courts for a period, refunding everyone affected
 */
export const createClosure = (
    id: string,
    createClosureBody: CreateClosureBody,
 options?: SecondParameter<typeof sendRequest<Closure>>,) => {
      return sendRequest<Closure>(
      {url: `/clubs/${encodeURIComponent(String(id))}/closures`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: createClosureBody
    },
      options);
    }
  /**
 * @summary Replace the opening hours, refunding everyone affected
 */
export const updateOpeningHours = (
    id: string,
    updateOpeningHoursBody: UpdateOpeningHoursBody,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/clubs/${encodeURIComponent(String(id))}/opening-hours`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: updateOpeningHoursBody
    },
      options);
    }
  /**
 * @summary Take a court out of service, refunding everyone affected
 */
export const deactivateCourt = (
    id: string,
    confirmationBody: ConfirmationBody,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/courts/${encodeURIComponent(String(id))}/deactivate`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: confirmationBody
    },
      options);
    }
  export type DeleteClosureResult = NonNullable<Awaited<ReturnType<typeof deleteClosure>>>
export type ListClosuresResult = NonNullable<Awaited<ReturnType<typeof listClosures>>>
export type CreateClosureResult = NonNullable<Awaited<ReturnType<typeof createClosure>>>
export type UpdateOpeningHoursResult = NonNullable<Awaited<ReturnType<typeof updateOpeningHours>>>
export type DeactivateCourtResult = NonNullable<Awaited<ReturnType<typeof deactivateCourt>>>
