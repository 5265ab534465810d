import type { ReactNode } from 'react';

import { isFilterEmpty, type SessionFilter } from '@/hooks/apis/sessions/sessionFilter';
import type { useClubSessions } from '@/hooks/apis/sessions/useClubSessions';
import { EmptyState, PagedList } from '@/shared/components';
import type { ButtonProps } from '@/shared/components/controls/Button';

import { getSessionSectionLabel } from './getSessionSectionLabel';
import { SessionRow } from './SessionRow';

type FilteredSessionListProps = {
  query: ReturnType<typeof useClubSessions>;
  filter: SessionFilter;
  onClearFilter: () => void;
  header: ReactNode;
  hideClub?: boolean;
  /** Shown when there are no sessions even without a filter. */
  emptyMessage: string;
  emptyAction: ButtonProps;
};

export function FilteredSessionList(props: FilteredSessionListProps) {
  const emptyProps = isFilterEmpty(props.filter)
    ? { message: props.emptyMessage, action: props.emptyAction }
    : {
        message: 'Nothing matches that day and level.',
        action: { label: 'Show all sessions', onPress: props.onClearFilter },
      };
  return (
    <PagedList
      query={props.query}
      header={props.header}
      getKey={(session) => session.id}
      getSectionLabel={props.filter.date ? undefined : getSessionSectionLabel}
      renderItem={(session) => <SessionRow session={session} hideClub={props.hideClub} />}
      empty={<EmptyState title="No sessions scheduled" {...emptyProps} />}
    />
  );
}
