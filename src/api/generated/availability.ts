/**
 * Generated from server/openapi.json by `npm run generate:client`.
 */
import type {
  ClubAvailability,
  CourtOffers,
  CourtSlots,
  GetClubAvailabilityParams,
  ListCourtAlternativesParams,
  ListCourtSlotsParams,
  PageCourtSearchResult,
  SearchAvailabilityParams
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * A page covers `limit` clubs and omits those with no free court, so it can be short or empty
 * and still have a `nextCursor`.
 * @summary Find a free court at each nearby club, nearest first
 */
export const searchAvailability = (
    params: SearchAvailabilityParams,
 options?: SecondParameter<typeof sendRequest<PageCourtSearchResult>>,) => {
      return sendRequest<PageCourtSearchResult>(
      {url: `/availability`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Get a club's grid of courts and slots for one date
 */
export const getClubAvailability = (
    id: string,
    params?: GetClubAvailabilityParams,
 options?: SecondParameter<typeof sendRequest<ClubAvailability>>,) => {
      return sendRequest<ClubAvailability>(
      {url: `/clubs/${encodeURIComponent(String(id))}/availability`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary List the next three free hours at a club
 */
export const listClubFreeTimes = (
    id: string,
 options?: SecondParameter<typeof sendRequest<CourtOffers>>,) => {
      return sendRequest<CourtOffers>(
      {url: `/clubs/${encodeURIComponent(String(id))}/free-times`, method: 'GET'
    },
      options);
    }
  /**
 * @summary List the club's free times nearest to a taken one, with the same duration
 */
export const listCourtAlternatives = (
    id: string,
    params: ListCourtAlternativesParams,
 options?: SecondParameter<typeof sendRequest<CourtOffers>>,) => {
      return sendRequest<CourtOffers>(
      {url: `/courts/${encodeURIComponent(String(id))}/alternatives`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary List one court's slots for one date
 */
export const listCourtSlots = (
    id: string,
    params?: ListCourtSlotsParams,
 options?: SecondParameter<typeof sendRequest<CourtSlots>>,) => {
      return sendRequest<CourtSlots>(
      {url: `/courts/${encodeURIComponent(String(id))}/slots`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary List the next three free hours at each of the caller's clubs
 */
export const listMyFreeTimes = (

 options?: SecondParameter<typeof sendRequest<CourtOffers>>,) => {
      return sendRequest<CourtOffers>(
      {url: `/me/free-times`, method: 'GET'
    },
      options);
    }
  export type SearchAvailabilityResult = NonNullable<Awaited<ReturnType<typeof searchAvailability>>>
export type GetClubAvailabilityResult = NonNullable<Awaited<ReturnType<typeof getClubAvailability>>>
export type ListClubFreeTimesResult = NonNullable<Awaited<ReturnType<typeof listClubFreeTimes>>>
export type ListCourtAlternativesResult = NonNullable<Awaited<ReturnType<typeof listCourtAlternatives>>>
export type ListCourtSlotsResult = NonNullable<Awaited<ReturnType<typeof listCourtSlots>>>
export type ListMyFreeTimesResult = NonNullable<Awaited<ReturnType<typeof listMyFreeTimes>>>
