/**
 * Generated from server/openapi.json by `npm run generate:client`.
 */
import type {
  Club,
  ClubPhoto,
  CreateClubBody,
  GetClubParams,
  ListMyClubsParams,
  PageClubSummary,
  PageCurrencyOption,
  PageTimezoneOption,
  SearchClubsParams,
  UpdateClubBody
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary List clubs by distance, or the clubs of a city
 */
export const searchClubs = (
    params?: SearchClubsParams,
 options?: SecondParameter<typeof sendRequest<PageClubSummary>>,) => {
      return sendRequest<PageClubSummary>(
      {url: `/clubs`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Create a club, with the caller as its first staff member
 */
export const createClub = (
    createClubBody: CreateClubBody,
 options?: SecondParameter<typeof sendRequest<Club>>,) => {
      return sendRequest<Club>(
      {url: `/clubs`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: createClubBody
    },
      options);
    }
  /**
 * @summary Get a club, with the caller's membership and reward balance
 */
export const getClub = (
    id: string,
    params?: GetClubParams,
 options?: SecondParameter<typeof sendRequest<Club>>,) => {
      return sendRequest<Club>(
      {url: `/clubs/${encodeURIComponent(String(id))}`, method: 'GET',
        params
    },
      options);
    }
  /**
 * Existing reservations keep their prices and cancellation deadlines.
 * @summary Change a club's details, prices, limits, features or reward rule
 */
export const updateClub = (
    id: string,
    updateClubBody: UpdateClubBody,
 options?: SecondParameter<typeof sendRequest<Club>>,) => {
      return sendRequest<Club>(
      {url: `/clubs/${encodeURIComponent(String(id))}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: updateClubBody
    },
      options);
    }
  /**
 * @summary Join a club
 */
export const joinClub = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/clubs/${encodeURIComponent(String(id))}/join`, method: 'POST'
    },
      options);
    }
  /**
 * Bookings, points and amounts due are kept. The last staff member gets `last_staff_member`.
 * @summary Leave a club
 */
export const leaveClub = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/clubs/${encodeURIComponent(String(id))}/leave`, method: 'POST'
    },
      options);
    }
  /**
 * @summary Remove a club's photo
 */
export const deleteClubPhoto = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/clubs/${encodeURIComponent(String(id))}/photo`, method: 'DELETE'
    },
      options);
    }
  /**
 * @summary Replace a club's photo
 */
export const uploadClubPhoto = (
    id: string,
    uploadClubPhotoBody: Blob,
 options?: SecondParameter<typeof sendRequest<ClubPhoto>>,) => {
      return sendRequest<ClubPhoto>(
      {url: `/clubs/${encodeURIComponent(String(id))}/photo`, method: 'PUT',
      headers: {'Content-Type': 'application/octet-stream', },
      data: uploadClubPhotoBody
    },
      options);
    }
  /**
 * @summary List currencies by code, in one page
 */
export const listCurrencies = (

 options?: SecondParameter<typeof sendRequest<PageCurrencyOption>>,) => {
      return sendRequest<PageCurrencyOption>(
      {url: `/currencies`, method: 'GET'
    },
      options);
    }
  /**
 * @summary List the caller's clubs, in joining order
 */
export const listMyClubs = (
    params?: ListMyClubsParams,
 options?: SecondParameter<typeof sendRequest<PageClubSummary>>,) => {
      return sendRequest<PageClubSummary>(
      {url: `/me/clubs`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary List timezones by name, in one page
 */
export const listTimezones = (

 options?: SecondParameter<typeof sendRequest<PageTimezoneOption>>,) => {
      return sendRequest<PageTimezoneOption>(
      {url: `/timezones`, method: 'GET'
    },
      options);
    }
  export type SearchClubsResult = NonNullable<Awaited<ReturnType<typeof searchClubs>>>
export type CreateClubResult = NonNullable<Awaited<ReturnType<typeof createClub>>>
export type GetClubResult = NonNullable<Awaited<ReturnType<typeof getClub>>>
export type UpdateClubResult = NonNullable<Awaited<ReturnType<typeof updateClub>>>
export type JoinClubResult = NonNullable<Awaited<ReturnType<typeof joinClub>>>
export type LeaveClubResult = NonNullable<Awaited<ReturnType<typeof leaveClub>>>
export type DeleteClubPhotoResult = NonNullable<Awaited<ReturnType<typeof deleteClubPhoto>>>
export type UploadClubPhotoResult = NonNullable<Awaited<ReturnType<typeof uploadClubPhoto>>>
export type ListCurrenciesResult = NonNullable<Awaited<ReturnType<typeof listCurrencies>>>
export type ListMyClubsResult = NonNullable<Awaited<ReturnType<typeof listMyClubs>>>
export type ListTimezonesResult = NonNullable<Awaited<ReturnType<typeof listTimezones>>>
