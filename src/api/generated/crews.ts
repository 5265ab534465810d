/**
 * Generated from server/openapi.json by `npm run generate:client`.
 */
import type {
  CreateCrewBody,
  Crew,
  CrewMatch,
  GetCrewParams,
  JoinCrewBody,
  ListCrewResultsParams,
  ListMyCrewsParams,
  MatchResult,
  PageCrewSummary,
  PageMatchResult,
  RecordCrewResultBody,
  RenameCrewBody
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary Delete a result, as its recorder or the crew's owner
 */
export const deleteCrewResult = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/crew-results/${encodeURIComponent(String(id))}`, method: 'DELETE'
    },
      options);
    }
  /**
 * @summary Get a match result of one of the caller's crews
 */
export const getCrewResult = (
    id: string,
 options?: SecondParameter<typeof sendRequest<MatchResult>>,) => {
      return sendRequest<MatchResult>(
      {url: `/crew-results/${encodeURIComponent(String(id))}`, method: 'GET'
    },
      options);
    }
  /**
 * @summary Correct a result, as its recorder or the crew's owner
 */
export const correctCrewResult = (
    id: string,
    crewMatch: CrewMatch,
 options?: SecondParameter<typeof sendRequest<MatchResult>>,) => {
      return sendRequest<MatchResult>(
      {url: `/crew-results/${encodeURIComponent(String(id))}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: crewMatch
    },
      options);
    }
  /**
 * @summary Create a crew that the caller owns
 */
export const createCrew = (
    createCrewBody: CreateCrewBody,
 options?: SecondParameter<typeof sendRequest<Crew>>,) => {
      return sendRequest<Crew>(
      {url: `/crews`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: createCrewBody
    },
      options);
    }
  /**
 * A user may try 10 wrong codes an hour.
 * @summary Join a crew by its invite code
 */
export const joinCrew = (
    joinCrewBody: JoinCrewBody,
 options?: SecondParameter<typeof sendRequest<Crew>>,) => {
      return sendRequest<Crew>(
      {url: `/crews/join`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: joinCrewBody
    },
      options);
    }
  /**
 * @summary Get one of the caller's crews, with its standings
 */
export const getCrew = (
    id: string,
    params?: GetCrewParams,
 options?: SecondParameter<typeof sendRequest<Crew>>,) => {
      return sendRequest<Crew>(
      {url: `/crews/${encodeURIComponent(String(id))}`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Rename a crew, as its owner
 */
export const renameCrew = (
    id: string,
    renameCrewBody: RenameCrewBody,
 options?: SecondParameter<typeof sendRequest<Crew>>,) => {
      return sendRequest<Crew>(
      {url: `/crews/${encodeURIComponent(String(id))}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: renameCrewBody
    },
      options);
    }
  /**
 * @summary Replace a crew's invite code, as its owner
 */
export const replaceInviteCode = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Crew>>,) => {
      return sendRequest<Crew>(
      {url: `/crews/${encodeURIComponent(String(id))}/invite-code`, method: 'POST'
    },
      options);
    }
  /**
 * The caller's results stay. An owner passes the crew to its longest-standing member.
 * @summary Leave a crew
 */
export const leaveCrew = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/crews/${encodeURIComponent(String(id))}/leave`, method: 'POST'
    },
      options);
    }
  /**
 * Also replaces the invite code.
 * @summary Remove a member, as the crew's owner
 */
export const removeCrewMember = (
    id: string,
    userId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/crews/${encodeURIComponent(String(id))}/members/${encodeURIComponent(String(userId))}`, method: 'DELETE'
    },
      options);
    }
  /**
 * @summary List a crew's match results, newest first
 */
export const listCrewResults = (
    id: string,
    params?: ListCrewResultsParams,
 options?: SecondParameter<typeof sendRequest<PageMatchResult>>,) => {
      return sendRequest<PageMatchResult>(
      {url: `/crews/${encodeURIComponent(String(id))}/results`, method: 'GET',
        params
    },
      options);
    }
  /**
 * The winning score must be at least 11 and lead by at least 2.
 * @summary Record a match between members of the crew
 */
export const recordCrewResult = (
    id: string,
    recordCrewResultBody: RecordCrewResultBody,
 options?: SecondParameter<typeof sendRequest<MatchResult>>,) => {
      return sendRequest<MatchResult>(
      {url: `/crews/${encodeURIComponent(String(id))}/results`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: recordCrewResultBody
    },
      options);
    }
  /**
 * @summary List the caller's crews, the most recently active first
 */
export const listMyCrews = (
    params?: ListMyCrewsParams,
 options?: SecondParameter<typeof sendRequest<PageCrewSummary>>,) => {
      return sendRequest<PageCrewSummary>(
      {url: `/me/crews`, method: 'GET',
        params
    },
      options);
    }
  export type DeleteCrewResultResult = NonNullable<Awaited<ReturnType<typeof deleteCrewResult>>>
export type GetCrewResultResult = NonNullable<Awaited<ReturnType<typeof getCrewResult>>>
export type CorrectCrewResultResult = NonNullable<Awaited<ReturnType<typeof correctCrewResult>>>
export type CreateCrewResult = NonNullable<Awaited<ReturnType<typeof createCrew>>>
export type JoinCrewResult = NonNullable<Awaited<ReturnType<typeof joinCrew>>>
export type GetCrewResult = NonNullable<Awaited<ReturnType<typeof getCrew>>>
export type RenameCrewResult = NonNullable<Awaited<ReturnType<typeof renameCrew>>>
export type ReplaceInviteCodeResult = NonNullable<Awaited<ReturnType<typeof replaceInviteCode>>>
export type LeaveCrewResult = NonNullable<Awaited<ReturnType<typeof leaveCrew>>>
export type RemoveCrewMemberResult = NonNullable<Awaited<ReturnType<typeof removeCrewMember>>>
export type ListCrewResultsResult = NonNullable<Awaited<ReturnType<typeof listCrewResults>>>
export type RecordCrewResultResult = NonNullable<Awaited<ReturnType<typeof recordCrewResult>>>
export type ListMyCrewsResult = NonNullable<Awaited<ReturnType<typeof listMyCrews>>>
