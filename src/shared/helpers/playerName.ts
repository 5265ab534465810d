import type { Member, Player } from '@/api/generated/api.schemas';

/** A deleted account has no display name. */
export function getPlayerName({ displayName }: Pick<Player, 'displayName'>): string {
  return displayName ?? 'Former player';
}

/** A user has no display name until they finish signing up, so staff see their email. */
export function getMemberName({ displayName, email }: Member): string {
  return displayName ?? email;
}
