/**
 * Generated from server/openapi.json by `npm run generate:client`.
 */
import type {
  ClubToday,
  CreateDeskBookingBody,
  DeskBookingResult,
  GetScheduleParams,
  MoveBookingBody,
  Schedule,
  SetNoShowBody,
  StaffCancellationBody
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary Move a confirmed booking to another free court
 */
export const moveBooking = (
    id: string,
    moveBookingBody: MoveBookingBody,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/bookings/${encodeURIComponent(String(id))}/move`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: moveBookingBody
    },
      options);
    }
  /**
 * @summary Mark or unmark a started booking as a no-show
 */
export const setBookingNoShow = (
    id: string,
    setNoShowBody: SetNoShowBody,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/bookings/${encodeURIComponent(String(id))}/no-show`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: setNoShowBody
    },
      options);
    }
  /**
 * @summary Cancel and refund a booking, whatever its deadline is
 */
export const cancelBookingAsStaff = (
    id: string,
    staffCancellationBody: StaffCancellationBody,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/bookings/${encodeURIComponent(String(id))}/staff-cancel`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: staffCancellationBody
    },
      options);
    }
  /**
 * @summary Book for a member or a caller, as due at the club
 */
export const createDeskBooking = (
    id: string,
    createDeskBookingBody: CreateDeskBookingBody,
 options?: SecondParameter<typeof sendRequest<DeskBookingResult>>,) => {
      return sendRequest<DeskBookingResult>(
      {url: `/clubs/${encodeURIComponent(String(id))}/bookings`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: createDeskBookingBody
    },
      options);
    }
  /**
 * @summary Get a day's courts with their bookings, sessions, lessons and closures
 */
export const getSchedule = (
    id: string,
    params?: GetScheduleParams,
 options?: SecondParameter<typeof sendRequest<Schedule>>,) => {
      return sendRequest<Schedule>(
      {url: `/clubs/${encodeURIComponent(String(id))}/schedule`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Get the figures on the console's first screen
 */
export const getClubToday = (
    id: string,
 options?: SecondParameter<typeof sendRequest<ClubToday>>,) => {
      return sendRequest<ClubToday>(
      {url: `/clubs/${encodeURIComponent(String(id))}/today`, method: 'GET'
    },
      options);
    }
  /**
 * @summary Cancel and refund a lesson, whatever its deadline is
 */
export const cancelLessonAsStaff = (
    id: string,
    staffCancellationBody: StaffCancellationBody,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/coach-requests/${encodeURIComponent(String(id))}/staff-cancel`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: staffCancellationBody
    },
      options);
    }
  export type MoveBookingResult = NonNullable<Awaited<ReturnType<typeof moveBooking>>>
export type SetBookingNoShowResult = NonNullable<Awaited<ReturnType<typeof setBookingNoShow>>>
export type CancelBookingAsStaffResult = NonNullable<Awaited<ReturnType<typeof cancelBookingAsStaff>>>
export type CreateDeskBookingResult = NonNullable<Awaited<ReturnType<typeof createDeskBooking>>>
export type GetScheduleResult = NonNullable<Awaited<ReturnType<typeof getSchedule>>>
export type GetClubTodayResult = NonNullable<Awaited<ReturnType<typeof getClubToday>>>
export type CancelLessonAsStaffResult = NonNullable<Awaited<ReturnType<typeof cancelLessonAsStaff>>>
