import type { SessionDetail } from '@/api/generated/api.schemas';
import { useMe } from '@/hooks/apis/account/useMe';
import { Notice } from '@/shared/components';
import { formatSkill } from '@/shared/helpers/skill';

/** Says that the session is over, or warns a player who is outside its skill range. */
export function SessionNotice({ session }: { session: SessionDetail }) {
  const skill = useMe().data?.skill;
  if (session.status === 'cancelled') {
    return (
      <Notice
        tone="error"
        title="This session was cancelled"
        message="Everyone who paid gets a full refund."
      />
    );
  }
  if (session.status === 'ended')
    return <Notice tone="neutral" message="This session has ended." />;
  if (!session.skillMismatch || session.myEntry || session.joinRestriction) return null;

  const rating = skill ? formatSkill(skill) : 'rating';
  return (
    <Notice
      tone="warning"
      message={`Your ${rating} is ${session.skillMismatch} this session's range. You can still join.`}
    />
  );
}
