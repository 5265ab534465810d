import { z } from 'zod';

import { useAppointCoach } from '@/hooks/apis/members/useAppointCoach';
import { useRemoveCoach } from '@/hooks/apis/members/useRemoveCoach';
import { ConfirmSheet, ListRow, MoneyField } from '@/shared/components';
import { formatMoneyCompact, formatMoneyInput } from '@/shared/helpers/money';
import { createMoneySchema } from '@/shared/helpers/schemas';
import { joinDetails } from '@/shared/helpers/text';
import { showSuccessToast } from '@/shared/helpers/toast';
import { useDisclosure } from '@/shared/hooks/useDisclosure';
import { useZodForm } from '@/shared/hooks/useZodForm';
import { ScheduleImpactSheet } from '@/shared/scheduleImpact/ScheduleImpactSheet';

import type { MemberProps } from './MemberSummary';

export function CoachRateRow({ club, member }: MemberProps) {
  const sheet = useDisclosure();
  const { coach } = member;
  return (
    <>
      <ListRow
        icon="whistle"
        title={coach ? 'Coaching rate' : 'Appoint as coach'}
        subtitle={
          coach
            ? joinDetails(
                `${formatMoneyCompact(coach.ratePerHour, club.currency)}/hr`,
                coach.published ? 'Listed for players' : 'Profile not published',
              )
            : 'Takes lesson requests'
        }
        onPress={sheet.open}
      />
      {sheet.isOpen && <CoachRateSheet club={club} member={member} onClose={sheet.close} />}
    </>
  );
}

function CoachRateSheet({ club, member, onClose }: MemberProps & { onClose: () => void }) {
  const { coach, email } = member;
  const appointCoach = useAppointCoach(club.id);
  const { control, handleSubmit } = useZodForm(
    z.object({ ratePerHour: createMoneySchema(club.currency) }),
    {
      ratePerHour: coach ? formatMoneyInput(coach.ratePerHour, club.currency) : '',
    },
  );

  function handleSaved() {
    showSuccessToast(coach ? 'Rate saved' : 'Coach appointed');
    onClose();
  }

  return (
    <ConfirmSheet
      visible
      title={coach ? 'Coaching rate' : 'Appoint as coach'}
      message={
        coach
          ? 'Lessons already requested keep their price.'
          : 'Players can request lessons once the coach publishes their profile.'
      }
      confirmLabel={coach ? 'Save rate' : 'Appoint coach'}
      cancelLabel="Cancel"
      loading={appointCoach.isPending}
      error={appointCoach.error}
      onConfirm={handleSubmit((rate) =>
        appointCoach.mutate({ email, ...rate }, { onSuccess: handleSaved }),
      )}
      onClose={onClose}
    >
      <MoneyField
        control={control}
        name="ratePerHour"
        label="Hourly rate"
        hint="The rate includes the court."
        currency={club.currency}
      />
    </ConfirmSheet>
  );
}

export function RemoveCoachRow({ coachId, name }: { coachId: string; name: string }) {
  const sheet = useDisclosure();
  const removal = useRemoveCoach(() => showSuccessToast('Coach removed'));
  const sheetText = { title: `Remove ${name} as coach?`, confirmLabel: 'Remove coach' };

  function removeCoach() {
    sheet.close();
    removal.submit(coachId);
  }

  return (
    <>
      <ListRow
        icon="whistle-outline"
        iconTone="error"
        title="Remove as coach"
        subtitle="Cancels upcoming lessons"
        disabled={removal.isPending}
        onPress={sheet.open}
      />
      <ConfirmSheet
        {...sheetText}
        destructive
        visible={sheet.isOpen}
        message="Players won't be able to request lessons. If any are booked, you'll see them next."
        onConfirm={removeCoach}
        onClose={sheet.close}
      />
      <ScheduleImpactSheet {...sheetText} change={removal} />
    </>
  );
}
