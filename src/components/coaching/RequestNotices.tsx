import type { CoachRequest, CoachRequestOverlap } from '@/api/generated/api.schemas';
import { Notice } from '@/shared/components';

import { needsAction } from './RequestActions';
import { describeNextStep } from './requestText';

const OVERLAP_TEXT: Record<CoachRequestOverlap, string> = {
  lesson: 'You already have a lesson then. Suggest another time or decline.',
  request: 'Overlaps another request. You can accept only one of them.',
};

export function RequestNotices({ request }: { request: CoachRequest }) {
  const nextStep = describeNextStep(request);
  return (
    <>
      {nextStep && (
        <Notice tone={needsAction(request) ? 'warning' : 'primary'} message={nextStep} />
      )}
      {request.overlap && <Notice tone="warning" message={OVERLAP_TEXT[request.overlap]} />}
    </>
  );
}
