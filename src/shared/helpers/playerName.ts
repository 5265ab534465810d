import type { Player } from '@/api/generated/api.schemas';

/** A deleted account has no display name. */
export function getPlayerName({ displayName }: Pick<Player, 'displayName'>): string {
  return displayName ?? 'Former player';
}
