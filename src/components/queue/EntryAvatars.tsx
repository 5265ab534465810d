import type { QueuePlayer } from '@/api/generated/api.schemas';
import { AvatarStack } from '@/shared/components';

type EntryAvatarsProps = { players: QueuePlayer[]; maxCount?: number };

export function EntryAvatars({ players, maxCount = 2 }: EntryAvatarsProps) {
  const names = players.map((player) => (player.kind === 'unnamedGuest' ? 'Guest' : player.name));
  return <AvatarStack names={names} maxCount={maxCount} />;
}
