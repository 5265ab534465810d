import { useState } from 'react';
import { View } from 'react-native';

import { useMembers } from '@/hooks/apis/members/useMembers';
import { Avatar, Caption, OptionRow, QueryView, SearchField, Stack } from '@/shared/components';
import { useDebouncedValue } from '@/shared/hooks/useDebouncedValue';

const MAX_RESULT_COUNT = 5;

type MemberPickerProps = { clubId: string; value: string; onChange: (userId: string) => void };

export function MemberPicker({ clubId, value, onChange }: MemberPickerProps) {
  const [search, setSearch] = useState('');
  const query = useMembers(clubId, { search: useDebouncedValue(search) });

  // A new search may hide the chosen member, and nobody should be booked unseen.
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
              {members.map(({ userId, displayName, email, suspended }) => (
                <OptionRow
                  key={userId}
                  leading={<Avatar name={displayName ?? email} size={36} />}
                  title={displayName ?? email}
                  subtitle={suspended ? 'Suspended' : email}
                  disabled={suspended}
                  selected={userId === value}
                  onPress={() => onChange(userId)}
                />
              ))}
            </View>
          );
        }}
      </QueryView>
    </Stack>
  );
}
