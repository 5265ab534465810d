import type { Crew, Player } from '@/api/generated/api.schemas';
import { useRemoveCrewMember } from '@/hooks/apis/crews/useRemoveCrewMember';
import { useUserId } from '@/hooks/useUserId';
import { Avatar, Button, ConfirmSheet, ListRow, Tag } from '@/shared/components';
import { formatSkillLabel } from '@/shared/helpers/skill';
import { joinDetails } from '@/shared/helpers/text';
import { useConfirmation } from '@/shared/hooks/useConfirmation';

import { usePlayerNames } from './playerNames';

export function MemberRow({ crew, member }: { crew: Crew; member: Player }) {
  const userId = useUserId();
  const name = usePlayerNames(crew).getFullName(member.id);
  const isOwner = member.id === crew.ownerId;
  const canRemove = userId === crew.ownerId && !isOwner;
  const skill = member.skill !== null && formatSkillLabel(member.skill);

  return (
    <ListRow
      title={name}
      subtitle={joinDetails(member.id === userId && 'You', skill)}
      leading={<Avatar name={name} />}
      trailing={isOwner && <Tag label="Owner" />}
      action={canRemove && <RemoveButton crewId={crew.id} memberId={member.id} name={name} />}
    />
  );
}

type RemoveButtonProps = { crewId: string; memberId: string; name: string };

function RemoveButton({ crewId, memberId, name }: RemoveButtonProps) {
  const removeMember = useRemoveCrewMember(crewId);
  const sheet = useConfirmation(removeMember);
  return (
    <>
      <Button
        variant="text"
        size="small"
        label="Remove"
        aria-label={`Remove ${name}`}
        requiresNetwork
        onPress={sheet.open}
      />
      <ConfirmSheet
        {...sheet.sheetProps}
        title={`Remove ${name}?`}
        message="Their results stay in the win table. The invite code changes, so they can't rejoin with the old one."
        confirmLabel="Remove from crew"
        destructive
        onConfirm={() => removeMember.mutate(memberId, { onSuccess: sheet.close })}
      />
    </>
  );
}
