import type { Crew } from '@/api/generated/api.schemas';
import { useShareLink } from '@/hooks/useShareLink';

export function useShareInvite({ name, inviteCode }: Crew): () => void {
  const shareLink = useShareLink();
  return () =>
    void shareLink(
      `Join ${name}, my pickleball crew on Dinkline. The code is ${inviteCode}.`,
      `join-crew?inviteCode=${inviteCode}`,
    );
}
