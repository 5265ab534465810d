import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { SessionSummary } from '@/api/generated/api.schemas';
import { useClub } from '@/hooks/apis/clubs/useClub';
import { ActionSheet } from '@/shared/components';
import { formatClubDateTimeRange } from '@/shared/helpers/clubTime';

import { CancelSessionSheet } from './CancelSessionSheet';
import { formatAttendance } from './sessionText';

type ManageSessionSheetProps = {
  session: SessionSummary;
  visible: boolean;
  onClose: () => void;
  /** Adds an action that opens the session's own screen. */
  linksToDetail?: boolean;
};

/** What staff can do with a session that is scheduled or live. */
export function ManageSessionSheet(props: ManageSessionSheetProps) {
  const { session, visible, onClose, linksToDetail = false } = props;
  const { id: sessionId, clubId } = session;
  const navigation = useNavigation();
  const hasQueue = useClub(clubId).data?.features.queue ?? false;
  const [isCancelling, setIsCancelling] = useState(false);

  return (
    <>
      <ActionSheet
        visible={visible}
        title={session.title}
        subtitle={formatClubDateTimeRange(session.start, session.end)}
        onClose={onClose}
        actions={[
          hasQueue && {
            label: 'Run the queue',
            icon: 'format-list-numbered',
            onPress: () => navigation.navigate('RunQueue', { sessionId }),
          },
          linksToDetail && {
            label: 'Players and details',
            description: formatAttendance(session),
            icon: 'account-multiple-outline',
            onPress: () => navigation.navigate('SessionDetail', { sessionId }),
          },
          {
            label: 'Edit session',
            icon: 'pencil-outline',
            requiresNetwork: true,
            onPress: () => navigation.navigate('EditSession', { sessionId }),
          },
          {
            label: 'Cancel session',
            icon: 'calendar-remove-outline',
            destructive: true,
            requiresNetwork: true,
            onPress: () => setIsCancelling(true),
          },
        ]}
      />
      {isCancelling && (
        <CancelSessionSheet session={session} onClose={() => setIsCancelling(false)} />
      )}
    </>
  );
}
