import { useState } from 'react';
import { View } from 'react-native';

import { useMembers } from '@/hooks/apis/members/useMembers';
import { Avatar, Caption, OptionRow, QueryView, SearchField, Stack } from '@/shared/components';
import { getMemberName } from '@/shared/helpers/playerName';
import { useDebouncedValue } from '@/shared/hooks/useDebouncedValue';

const MAX_RESULT_COUNT = 5;

type MemberPickerProps = { clubId: string; value: string; onChange: (userId: string) => void };

export function MemberPicker({ clubId, value, onChange }: MemberPickerProps) {
  const [search, setSearch] = useState('');
  const query = useMembers(clubId, { search: useDebouncedValue(search) });

  // A new search can hide the selected member, so it clears the selection.
  function changeSearch(text: string) {
    setSearch(text);
    if (value !== '') onChange('');
  }

  return (
    <Stack gap="xs">
      <SearchField label="Search members" value={search} onChangeText={changeSearch} />
      <QueryView compact skeleton="row" query={query}>
        {({ pages }) => {
          const members = pages[0]?.items.slice(0, MAX_RESULT_COUNT) ?? [];
          if (members.length === 0)
            return <Caption>No member matches. Book them as a caller instead.</Caption>;
          return (
            <View role="radiogroup" aria-label="Members">
              {members.map((member) => (
                <OptionRow
                  key={member.userId}
                  leading={<Avatar name={getMemberName(member)} />}
                  title={getMemberName(member)}
                  subtitle={member.suspended ? 'Suspended' : member.email}
                  disabled={member.suspended}
                  selected={member.userId === value}
                  onPress={() => onChange(member.userId)}
                />
              ))}
            </View>
          );
        }}
      </QueryView>
    </Stack>
  );
}
