import type { Queue } from '@/api/generated/api.schemas';
import { Tag } from '@/shared/components';
import { useIsOnline } from '@/shared/hooks/useIsOnline';

/** Says "Live" only while the last poll succeeded. */
export function ConnectionTag({ queue, isError }: { queue: Queue; isError: boolean }) {
  const isOnline = useIsOnline();
  if (!isOnline) return null;
  if (isError) return <Tag tone="warning" label="Reconnecting" />;
  return queue.status === 'live' ? <Tag dot tone="outline" label="Live" /> : null;
}
