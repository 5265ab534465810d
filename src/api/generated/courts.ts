/**
 * Generated from server/openapi.json by `npm run generate:client`.
 */
import type {
  Court,
  CreateCourtBody,
  ReorderCourtsBody,
  UpdateCourtBody
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary Set the display order of a club's courts
 */
export const reorderCourts = (
    id: string,
    reorderCourtsBody: ReorderCourtsBody,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/clubs/${encodeURIComponent(String(id))}/court-order`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: reorderCourtsBody
    },
      options);
    }
  /**
 * @summary Add a court
 */
export const createCourt = (
    id: string,
    createCourtBody: CreateCourtBody,
 options?: SecondParameter<typeof sendRequest<Court>>,) => {
      return sendRequest<Court>(
      {url: `/clubs/${encodeURIComponent(String(id))}/courts`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: createCourtBody
    },
      options);
    }
  /**
 * @summary Rename a court, or mark it indoor or outdoor
 */
export const updateCourt = (
    id: string,
    updateCourtBody: UpdateCourtBody,
 options?: SecondParameter<typeof sendRequest<Court>>,) => {
      return sendRequest<Court>(
      {url: `/courts/${encodeURIComponent(String(id))}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: updateCourtBody
    },
      options);
    }
  /**
 * @summary Make a deactivated court bookable again
 */
export const activateCourt = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Court>>,) => {
      return sendRequest<Court>(
      {url: `/courts/${encodeURIComponent(String(id))}/activate`, method: 'POST'
    },
      options);
    }
  export type ReorderCourtsResult = NonNullable<Awaited<ReturnType<typeof reorderCourts>>>
export type CreateCourtResult = NonNullable<Awaited<ReturnType<typeof createCourt>>>
export type UpdateCourtResult = NonNullable<Awaited<ReturnType<typeof updateCourt>>>
export type ActivateCourtResult = NonNullable<Awaited<ReturnType<typeof activateCourt>>>
