/**
 * Generated from server/openapi.json by `npm run generate:client`.
 */
import type {
  AdjustPointsBody,
  ListMemberPurchasesParams,
  ListMemberRewardEntriesParams,
  ListMembersParams,
  Member,
  MemberCounts,
  MemberDetail,
  PageMember,
  PageMemberPurchase,
  PageRewardEntry,
  UpdateMemberBody
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary Count a club's members, staff and coaches
 */
export const getMemberCounts = (
    id: string,
 options?: SecondParameter<typeof sendRequest<MemberCounts>>,) => {
      return sendRequest<MemberCounts>(
      {url: `/clubs/${encodeURIComponent(String(id))}/member-counts`, method: 'GET'
    },
      options);
    }
  /**
 * @summary List a club's members by name
 */
export const listMembers = (
    id: string,
    params?: ListMembersParams,
 options?: SecondParameter<typeof sendRequest<PageMember>>,) => {
      return sendRequest<PageMember>(
      {url: `/clubs/${encodeURIComponent(String(id))}/members`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Get a current or former member, with their totals at the club
 */
export const getMember = (
    id: string,
    userId: string,
 options?: SecondParameter<typeof sendRequest<MemberDetail>>,) => {
      return sendRequest<MemberDetail>(
      {url: `/clubs/${encodeURIComponent(String(id))}/members/${encodeURIComponent(String(userId))}`, method: 'GET'
    },
      options);
    }
  /**
 * Staff cannot be suspended, and the last staff member cannot be removed.
 * @summary Add or remove a member's staff role, or suspend or reinstate them
 */
export const updateMember = (
    id: string,
    userId: string,
    updateMemberBody: UpdateMemberBody,
 options?: SecondParameter<typeof sendRequest<Member>>,) => {
      return sendRequest<Member>(
      {url: `/clubs/${encodeURIComponent(String(id))}/members/${encodeURIComponent(String(userId))}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: updateMemberBody
    },
      options);
    }
  /**
 * @summary List a member's bookings, sessions and lessons at the club, latest first
 */
export const listMemberPurchases = (
    id: string,
    userId: string,
    params?: ListMemberPurchasesParams,
 options?: SecondParameter<typeof sendRequest<PageMemberPurchase>>,) => {
      return sendRequest<PageMemberPurchase>(
      {url: `/clubs/${encodeURIComponent(String(id))}/members/${encodeURIComponent(String(userId))}/purchases`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary List a member's points history at the club, newest first
 */
export const listMemberRewardEntries = (
    id: string,
    userId: string,
    params?: ListMemberRewardEntriesParams,
 options?: SecondParameter<typeof sendRequest<PageRewardEntry>>,) => {
      return sendRequest<PageRewardEntry>(
      {url: `/clubs/${encodeURIComponent(String(id))}/members/${encodeURIComponent(String(userId))}/rewards`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Add or remove a member's points
 */
export const adjustMemberPoints = (
    id: string,
    userId: string,
    adjustPointsBody: AdjustPointsBody,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/clubs/${encodeURIComponent(String(id))}/members/${encodeURIComponent(String(userId))}/rewards`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: adjustPointsBody
    },
      options);
    }
  export type GetMemberCountsResult = NonNullable<Awaited<ReturnType<typeof getMemberCounts>>>
export type ListMembersResult = NonNullable<Awaited<ReturnType<typeof listMembers>>>
export type GetMemberResult = NonNullable<Awaited<ReturnType<typeof getMember>>>
export type UpdateMemberResult = NonNullable<Awaited<ReturnType<typeof updateMember>>>
export type ListMemberPurchasesResult = NonNullable<Awaited<ReturnType<typeof listMemberPurchases>>>
export type ListMemberRewardEntriesResult = NonNullable<Awaited<ReturnType<typeof listMemberRewardEntries>>>
export type AdjustMemberPointsResult = NonNullable<Awaited<ReturnType<typeof adjustMemberPoints>>>
