import type { Queue, QueueEntry, QueuePlayer } from '@/api/generated/api.schemas';
import { formatNameList, formatShortName, getFirstName } from '@/shared/helpers/text';

import { listPlayers } from './queueSelectors';

function isUnnamedGuest(player: QueuePlayer): boolean {
  return player.kind === 'unnamedGuest';
}

function isSameParty(player: QueuePlayer, other: QueuePlayer): boolean {
  return player.partyId === other.partyId;
}

function isHostOf(player: QueuePlayer, guest: QueuePlayer): boolean {
  return player.kind === 'member' && isSameParty(player, guest);
}

/** A screen names dozens of players from one queue, which can hold hundreds. */
const fullNamesCache = new WeakMap<Queue, Map<string, string[]>>();

/** Maps each first name in `queue` to the full names that have it. */
function groupFullNames(queue: Queue): Map<string, string[]> {
  const groups = new Map<string, string[]>();
  for (const { name } of listPlayers(queue.entries)) {
    const firstName = getFirstName(name);
    groups.set(firstName, [...(groups.get(firstName) ?? []), name]);
  }
  return groups;
}

/**
 * The first name, with the last initial when another player in the queue shares it. `player` may
 * have left the queue.
 */
function getUniqueName(queue: Queue, player: QueuePlayer): string {
  const groups = fullNamesCache.get(queue) ?? groupFullNames(queue);
  fullNamesCache.set(queue, groups);
  const firstName = getFirstName(player.name);
  const isShared = groups.get(firstName)?.some((name) => name !== player.name);
  return isShared ? formatShortName(player.name) : firstName;
}

/** The name of one player shown beside the rest of `group`, such as a court's players. */
export function getCallName(queue: Queue, player: QueuePlayer, group: QueuePlayer[]): string {
  if (!isUnnamedGuest(player)) return getUniqueName(queue, player);
  return group.some((other) => isHostOf(other, player)) ? 'Guest' : getQueuePlayerName(player);
}

export function getQueuePlayerName(player: QueuePlayer): string {
  return isUnnamedGuest(player) ? `${getFirstName(player.name)}'s guest` : player.name;
}

/** Counts unnamed guests with their host: "Jun +2 and Jo", or "Jun's 2 guests" without the host. */
export function formatPlayerNames(
  players: QueuePlayer[],
  getName: (player: QueuePlayer) => string,
): string {
  const names = players.flatMap((player) => {
    const guests = players.filter((other) => isUnnamedGuest(other) && isSameParty(other, player));
    if (!isUnnamedGuest(player)) {
      const hasGuests = player.kind === 'member' && guests.length > 0;
      return hasGuests ? `${getName(player)} +${guests.length}` : getName(player);
    }
    if (guests[0] !== player || players.some((other) => isHostOf(other, player))) return [];
    return guests.length > 1
      ? `${getFirstName(player.name)}'s ${guests.length} guests`
      : getQueuePlayerName(player);
  });
  return formatNameList(names);
}

/** The short names that staff call out. */
export function formatCallNames(queue: Queue, players: QueuePlayer[]): string {
  return formatPlayerNames(players, (player) => getUniqueName(queue, player));
}

export function getEntryName(queue: Queue, { crewName, players }: QueueEntry): string {
  if (crewName !== null) return crewName;
  const namedCount = players.filter((player) => !isUnnamedGuest(player)).length;
  return namedCount > 1
    ? formatCallNames(queue, players)
    : formatPlayerNames(players, getQueuePlayerName);
}
