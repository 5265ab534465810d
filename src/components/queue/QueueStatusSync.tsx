import { useEffect } from 'react';

import type { Queue, QueueEntry } from '@/api/generated/api.schemas';
import { toPhoneTime } from '@/api/serverClock';
import { getSubjectPath } from '@/api/subjectPaths';
import { useActiveQueue } from '@/hooks/apis/queue/useActiveQueue';
import { useServices } from '@/services/ServicesContext';
import type { LiveStatusContent, Reminder } from '@/services/types';
import { playSuccessHaptic } from '@/shared/helpers/haptics';

import { getActiveEntry } from './queueSelectors';
import { getStatusHeadline, getStatusLabel, getStatusNote } from './queueText';

const REMINDER_GROUP = 'queue';
const REMINDER_LEAD_MS = 3 * 60_000;
/** A locked phone receives no updates, so content expires at about the next expected change. */
const STALE_AFTER_TURN_MS = 2 * 60_000;
const STALE_WITHOUT_TURN_MS = 15 * 60_000;

/** The system compares times with the phone's clock, which can differ from the server's. */
function getTurnOnPhoneClock(entry: QueueEntry): number | null {
  if (entry.estimatedStart === null) return null;
  return toPhoneTime(Date.parse(entry.estimatedStart)).getTime();
}

function createContent(queue: Queue, entry: QueueEntry, updatedAt: number): LiveStatusContent {
  const turnAt = getTurnOnPhoneClock(entry);
  return {
    label: getStatusLabel(entry),
    headline: getStatusHeadline(queue, entry),
    detail: getStatusNote(queue, entry) || queue.title,
    path: getSubjectPath({ type: 'queue', id: queue.sessionId }),
    turnAt,
    staleAt: turnAt === null ? updatedAt + STALE_WITHOUT_TURN_MS : turnAt + STALE_AFTER_TURN_MS,
  };
}

function createReminders(content: LiveStatusContent | null): Reminder[] {
  if (content?.turnAt == null || content.turnAt - REMINDER_LEAD_MS <= Date.now()) return [];
  return [
    {
      id: 'turn',
      title: "It's nearly your turn",
      body: 'You should be on in about 3 minutes. Open the queue to see which court.',
      path: content.path,
      triggerAt: new Date(content.turnAt - REMINDER_LEAD_MS),
    },
  ];
}

/** Mirrors the user's active queue to the system's live status and to a reminder before their turn. */
export function QueueStatusSync() {
  const { liveStatus, reminderScheduler } = useServices();
  const { data: queue, dataUpdatedAt } = useActiveQueue();
  const isOnCourt = queue?.myEntry?.state === 'onCourt';

  useEffect(() => {
    if (queue === undefined) return;
    const entry = queue && getActiveEntry(queue);
    const content = queue && entry && createContent(queue, entry, dataUpdatedAt);
    // A cached queue from an earlier day must not start a live status.
    if (content && content.staleAt <= Date.now()) return;
    // The user can switch off either surface in Settings, and the queue works without them.
    void Promise.allSettled([
      content ? liveStatus.show(content) : liveStatus.hide(),
      reminderScheduler.replaceGroup(REMINDER_GROUP, createReminders(content)),
    ]);
  }, [queue, dataUpdatedAt, liveStatus, reminderScheduler]);

  useEffect(() => {
    if (isOnCourt) playSuccessHaptic();
  }, [isOnCourt]);

  // Signing out unmounts this component.
  useEffect(() => () => void Promise.allSettled([liveStatus.hide()]), [liveStatus]);

  return null;
}
