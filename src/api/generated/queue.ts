/**
 * Generated from server/openapi.json by `npm run generate:client`.
 */
import type {
  ActiveQueue,
  AddWalkInBody,
  AdvanceQueueBody,
  AssignQueueCourtBody,
  CheckInToQueueBody,
  CombineCrewEntriesBody,
  Queue,
  QueueEntryBody,
  RemoveQueuePlayersBody,
  ReorderQueueEntryBody,
  SetQueueBreakBody,
  StartQueueBody,
  SubstituteQueuePlayerBody,
  UndoQueueCommandBody
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary Get the queue that the caller is in or can check in to
 */
export const getActiveQueue = (

 options?: SecondParameter<typeof sendRequest<ActiveQueue>>,) => {
      return sendRequest<ActiveQueue>(
      {url: `/me/active-queue`, method: 'GET'
    },
      options);
    }
  /**
 * @summary Get a session's queue
 */
export const getQueue = (
    sessionId: string,
 options?: SecondParameter<typeof sendRequest<Queue>>,) => {
      return sendRequest<Queue>(
      {url: `/queue/${encodeURIComponent(String(sessionId))}`, method: 'GET'
    },
      options);
    }
  /**
 * @summary End a court's game and give the court to the players on deck
 */
export const advanceQueue = (
    sessionId: string,
    advanceQueueBody: AdvanceQueueBody,
 options?: SecondParameter<typeof sendRequest<Queue>>,) => {
      return sendRequest<Queue>(
      {url: `/queue/${encodeURIComponent(String(sessionId))}/advance`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: advanceQueueBody
    },
      options);
    }
  /**
 * @summary Put chosen entries on a court, returning its players to the front of the stack
 */
export const assignQueueCourt = (
    sessionId: string,
    assignQueueCourtBody: AssignQueueCourtBody,
 options?: SecondParameter<typeof sendRequest<Queue>>,) => {
      return sendRequest<Queue>(
      {url: `/queue/${encodeURIComponent(String(sessionId))}/assign`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: assignQueueCourtBody
    },
      options);
    }
  /**
 * @summary Start or end a break, during which the entry is skipped and keeps its position
 */
export const setQueueBreak = (
    sessionId: string,
    setQueueBreakBody: SetQueueBreakBody,
 options?: SecondParameter<typeof sendRequest<Queue>>,) => {
      return sendRequest<Queue>(
      {url: `/queue/${encodeURIComponent(String(sessionId))}/break`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: setQueueBreakBody
    },
      options);
    }
  /**
 * @summary Check a joined party in at the back of the stack
 */
export const checkInToQueue = (
    sessionId: string,
    checkInToQueueBody: CheckInToQueueBody,
 options?: SecondParameter<typeof sendRequest<Queue>>,) => {
      return sendRequest<Queue>(
      {url: `/queue/${encodeURIComponent(String(sessionId))}/check-in`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: checkInToQueueBody
    },
      options);
    }
  /**
 * @summary Combine waiting crew members into one entry, at the latest of their positions
 */
export const combineCrewEntries = (
    sessionId: string,
    combineCrewEntriesBody: CombineCrewEntriesBody,
 options?: SecondParameter<typeof sendRequest<Queue>>,) => {
      return sendRequest<Queue>(
      {url: `/queue/${encodeURIComponent(String(sessionId))}/combine`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: combineCrewEntriesBody
    },
      options);
    }
  /**
 * @summary End a live session and free its courts
 */
export const endQueue = (
    sessionId: string,
 options?: SecondParameter<typeof sendRequest<Queue>>,) => {
      return sendRequest<Queue>(
      {url: `/queue/${encodeURIComponent(String(sessionId))}/end`, method: 'POST'
    },
      options);
    }
  /**
 * @summary Leave the queue with any guests, after the current game if on court
 */
export const leaveQueue = (
    sessionId: string,
 options?: SecondParameter<typeof sendRequest<Queue>>,) => {
      return sendRequest<Queue>(
      {url: `/queue/${encodeURIComponent(String(sessionId))}/leave`, method: 'POST'
    },
      options);
    }
  /**
 * @summary Remove players from the stack or from a court
 */
export const removeQueuePlayers = (
    sessionId: string,
    removeQueuePlayersBody: RemoveQueuePlayersBody,
 options?: SecondParameter<typeof sendRequest<Queue>>,) => {
      return sendRequest<Queue>(
      {url: `/queue/${encodeURIComponent(String(sessionId))}/remove`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: removeQueuePlayersBody
    },
      options);
    }
  /**
 * @summary Move a waiting entry to another position
 */
export const reorderQueueEntry = (
    sessionId: string,
    reorderQueueEntryBody: ReorderQueueEntryBody,
 options?: SecondParameter<typeof sendRequest<Queue>>,) => {
      return sendRequest<Queue>(
      {url: `/queue/${encodeURIComponent(String(sessionId))}/reorder`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: reorderQueueEntryBody
    },
      options);
    }
  /**
 * @summary Separate the caller's crew entry into its parties
 */
export const separateCrewEntry = (
    sessionId: string,
 options?: SecondParameter<typeof sendRequest<Queue>>,) => {
      return sendRequest<Queue>(
      {url: `/queue/${encodeURIComponent(String(sessionId))}/separate`, method: 'POST'
    },
      options);
    }
  /**
 * @summary Give the next free court to an entry and whoever fits with it
 */
export const callShortHandedGame = (
    sessionId: string,
    queueEntryBody: QueueEntryBody,
 options?: SecondParameter<typeof sendRequest<Queue>>,) => {
      return sendRequest<Queue>(
      {url: `/queue/${encodeURIComponent(String(sessionId))}/short-handed`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: queueEntryBody
    },
      options);
    }
  /**
 * @summary Turn a waiting entry into single players
 */
export const splitQueueEntry = (
    sessionId: string,
    queueEntryBody: QueueEntryBody,
 options?: SecondParameter<typeof sendRequest<Queue>>,) => {
      return sendRequest<Queue>(
      {url: `/queue/${encodeURIComponent(String(sessionId))}/split`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: queueEntryBody
    },
      options);
    }
  /**
 * @summary Start the session and fill its courts
 */
export const startQueue = (
    sessionId: string,
    startQueueBody: StartQueueBody,
 options?: SecondParameter<typeof sendRequest<Queue>>,) => {
      return sendRequest<Queue>(
      {url: `/queue/${encodeURIComponent(String(sessionId))}/start`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: startQueueBody
    },
      options);
    }
  /**
 * @summary Bring a waiting player onto a court
 */
export const substituteQueuePlayer = (
    sessionId: string,
    substituteQueuePlayerBody: SubstituteQueuePlayerBody,
 options?: SecondParameter<typeof sendRequest<Queue>>,) => {
      return sendRequest<Queue>(
      {url: `/queue/${encodeURIComponent(String(sessionId))}/substitute`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: substituteQueuePlayerBody
    },
      options);
    }
  /**
 * @summary Undo the last staff command, keeping later arrivals and departures
 */
export const undoQueueCommand = (
    sessionId: string,
    undoQueueCommandBody: UndoQueueCommandBody,
 options?: SecondParameter<typeof sendRequest<Queue>>,) => {
      return sendRequest<Queue>(
      {url: `/queue/${encodeURIComponent(String(sessionId))}/undo`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: undoQueueCommandBody
    },
      options);
    }
  /**
 * @summary Add a player who has no account
 */
export const addWalkIn = (
    sessionId: string,
    addWalkInBody: AddWalkInBody,
 options?: SecondParameter<typeof sendRequest<Queue>>,) => {
      return sendRequest<Queue>(
      {url: `/queue/${encodeURIComponent(String(sessionId))}/walk-ins`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: addWalkInBody
    },
      options);
    }
  export type GetActiveQueueResult = NonNullable<Awaited<ReturnType<typeof getActiveQueue>>>
export type GetQueueResult = NonNullable<Awaited<ReturnType<typeof getQueue>>>
export type AdvanceQueueResult = NonNullable<Awaited<ReturnType<typeof advanceQueue>>>
export type AssignQueueCourtResult = NonNullable<Awaited<ReturnType<typeof assignQueueCourt>>>
export type SetQueueBreakResult = NonNullable<Awaited<ReturnType<typeof setQueueBreak>>>
export type CheckInToQueueResult = NonNullable<Awaited<ReturnType<typeof checkInToQueue>>>
export type CombineCrewEntriesResult = NonNullable<Awaited<ReturnType<typeof combineCrewEntries>>>
export type EndQueueResult = NonNullable<Awaited<ReturnType<typeof endQueue>>>
export type LeaveQueueResult = NonNullable<Awaited<ReturnType<typeof leaveQueue>>>
export type RemoveQueuePlayersResult = NonNullable<Awaited<ReturnType<typeof removeQueuePlayers>>>
export type ReorderQueueEntryResult = NonNullable<Awaited<ReturnType<typeof reorderQueueEntry>>>
export type SeparateCrewEntryResult = NonNullable<Awaited<ReturnType<typeof separateCrewEntry>>>
export type CallShortHandedGameResult = NonNullable<Awaited<ReturnType<typeof callShortHandedGame>>>
export type SplitQueueEntryResult = NonNullable<Awaited<ReturnType<typeof splitQueueEntry>>>
export type StartQueueResult = NonNullable<Awaited<ReturnType<typeof startQueue>>>
export type SubstituteQueuePlayerResult = NonNullable<Awaited<ReturnType<typeof substituteQueuePlayer>>>
export type UndoQueueCommandResult = NonNullable<Awaited<ReturnType<typeof undoQueueCommand>>>
export type AddWalkInResult = NonNullable<Awaited<ReturnType<typeof addWalkIn>>>
