import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Club, ListMembersParams } from '@/api/generated/api.schemas';
import { MemberRow } from '@/components/people/MemberRow';
import { useMembers } from '@/hooks/apis/members/useMembers';
import type { ScreenProps } from '@/navigation/types';
import { ChipGroup, EmptyState, PagedList, Screen, SearchField } from '@/shared/components';
import { StaffClubLoader } from '@/shared/console/StaffClubLoader';
import { useDebouncedValue } from '@/shared/hooks/useDebouncedValue';

type Filter = NonNullable<ListMembersParams['filter']> | 'all';

const FILTER_OPTIONS: { value: Filter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'staff', label: 'Staff' },
  { value: 'coaches', label: 'Coaches' },
  { value: 'suspended', label: 'Suspended' },
];

const NO_MATCH_TEXT = {
  title: 'Nobody found',
  message: 'Check the spelling. People appear here once they join the club or book.',
};

const EMPTY_TEXT: Partial<Record<Filter, typeof NO_MATCH_TEXT>> = {
  coaches: {
    title: 'No coaches yet',
    message: 'Open a member to appoint them and set their rate.',
  },
  suspended: { title: 'Nobody is suspended', message: 'Every member can book and play.' },
};

const TITLE = 'People';

export function PeopleScreen({ route }: ScreenProps<'ConsolePeople'>) {
  return (
    <StaffClubLoader clubId={route.params.clubId} title={TITLE}>
      {(club) => <MemberList club={club} />}
    </StaffClubLoader>
  );
}

function MemberList({ club }: { club: Club }) {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const search = useDebouncedValue(searchText.trim());
  const members = useMembers(club.id, { search, filter: filter === 'all' ? undefined : filter });
  const emptyText = (search === '' && EMPTY_TEXT[filter]) || NO_MATCH_TEXT;

  function showEveryone() {
    setSearchText('');
    setFilter('all');
  }

  return (
    <Screen
      title={TITLE}
      subtitle={club.name}
      scroll={false}
      pinned={
        <>
          <SearchField
            label="Search by name or email"
            value={searchText}
            onChangeText={setSearchText}
          />
          <ChipGroup
            label="Show"
            layout="scroll"
            options={FILTER_OPTIONS}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
    >
      <PagedList
        query={members}
        getKey={(member) => member.userId}
        renderItem={(member) => (
          <MemberRow
            member={member}
            onPress={() =>
              navigation.navigate('ConsoleMember', { clubId: club.id, userId: member.userId })
            }
          />
        )}
        empty={
          <EmptyState
            {...emptyText}
            icon="account-search-outline"
            action={{ label: 'Show everyone', onPress: showEveryone }}
          />
        }
      />
    </Screen>
  );
}
