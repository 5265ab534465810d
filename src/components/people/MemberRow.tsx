import type { Member } from '@/api/generated/api.schemas';
import { Avatar, ListRow, Row, Tag } from '@/shared/components';
import { getMemberName } from '@/shared/helpers/playerName';

export function MemberTags({ member }: { member: Member }) {
  const isStaff = member.role === 'staff';
  if (!isStaff && !member.coach && !member.suspended && member.active) return null;

  return (
    <Row wrap gap="xs">
      {isStaff && <Tag label="Staff" tone="primary" />}
      {member.coach && <Tag label="Coach" tone="success" />}
      {member.suspended && <Tag label="Suspended" tone="error" />}
      {!member.active && <Tag label="Left the club" tone="neutral" />}
    </Row>
  );
}

export function MemberRow({ member, onPress }: { member: Member; onPress: () => void }) {
  const name = getMemberName(member);
  return (
    <ListRow
      leading={<Avatar name={name} size={40} />}
      title={name}
      subtitle={member.email}
      onPress={onPress}
    >
      <MemberTags member={member} />
    </ListRow>
  );
}
