/**
 * Generated from server/openapi.json by `npm run generate:client`.
 */
import type {
  Booking,
  CreateBookingBody,
  ListMyBookingsParams,
  PageBooking
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * The hold replaces the caller's other pending booking at the club and keeps its expiry.
 * Repeating the request returns the same hold.
 * @summary Hold 1 to 4 slots of a court for 10 minutes
 */
export const createBooking = (
    createBookingBody: CreateBookingBody,
 options?: SecondParameter<typeof sendRequest<Booking>>,) => {
      return sendRequest<Booking>(
      {url: `/bookings`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: createBookingBody
    },
      options);
    }
  /**
 * @summary Get one of the caller's bookings
 */
export const getBooking = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Booking>>,) => {
      return sendRequest<Booking>(
      {url: `/bookings/${encodeURIComponent(String(id))}`, method: 'GET'
    },
      options);
    }
  /**
 * Repeating the request has no second effect.
 * @summary Drop a hold, or cancel a confirmed booking and refund it
 */
export const cancelBooking = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Booking>>,) => {
      return sendRequest<Booking>(
      {url: `/bookings/${encodeURIComponent(String(id))}/cancel`, method: 'POST'
    },
      options);
    }
  /**
 * Holds that were replaced, dropped or left to expire are not listed.
 * @summary List the caller's bookings, latest start first
 */
export const listMyBookings = (
    params?: ListMyBookingsParams,
 options?: SecondParameter<typeof sendRequest<PageBooking>>,) => {
      return sendRequest<PageBooking>(
      {url: `/me/bookings`, method: 'GET',
        params
    },
      options);
    }
  export type CreateBookingResult = NonNullable<Awaited<ReturnType<typeof createBooking>>>
export type GetBookingResult = NonNullable<Awaited<ReturnType<typeof getBooking>>>
export type CancelBookingResult = NonNullable<Awaited<ReturnType<typeof cancelBooking>>>
export type ListMyBookingsResult = NonNullable<Awaited<ReturnType<typeof listMyBookings>>>
