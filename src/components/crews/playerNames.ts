import type { Crew, Player } from '@/api/generated/api.schemas';
import { useUserId } from '@/hooks/useUserId';
import { getPlayerName } from '@/shared/helpers/playerName';
import { formatNameList, formatShortName, getFirstName } from '@/shared/helpers/text';

export interface PlayerNames {
  getFullName: (userId: string) => string;
  /** "You", "Sam", or "Sam K." when another player is also called Sam. */
  getLabel: (userId: string) => string;
  /** "You and Alex" */
  getTeamLabel: (userIds: string[]) => string;
}

export function createPlayerNames(players: Player[], viewerId: string | null): PlayerNames {
  const namesById = new Map(players.map((player) => [player.id, player.displayName]));
  const getFullName = (userId: string) =>
    getPlayerName({ displayName: namesById.get(userId) ?? null });

  function getLabel(userId: string): string {
    const name = namesById.get(userId);
    if (userId === viewerId) return 'You';
    if (!name) return getFullName(userId);
    const otherNames = [...namesById].flatMap(([id, other]) => (id !== userId && other) || []);
    const uniqueFormat = [getFirstName, formatShortName].find((formatName) =>
      otherNames.every((other) => formatName(other) !== formatName(name)),
    );
    return uniqueFormat?.(name) ?? name;
  }

  return {
    getFullName,
    getLabel,
    getTeamLabel: (userIds) => {
      const viewerFirst = [...userIds].sort(
        (left, right) => Number(right === viewerId) - Number(left === viewerId),
      );
      return formatNameList(viewerFirst.map(getLabel));
    },
  };
}

export function usePlayerNames({ members, formerMembers }: Crew): PlayerNames {
  return createPlayerNames([...members, ...formerMembers], useUserId());
}
