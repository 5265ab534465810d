import type { UpdateMemberBody } from '@/api/generated/api.schemas';
import type { IconName } from '@/shared/components';

/** One change to a membership, with the text of its row and its confirmation. */
export interface MemberChange {
  body: UpdateMemberBody;
  icon: IconName;
  label: string;
  summary: string;
  consequence: string;
  successText: string;
  destructive: boolean;
}

export const ADD_STAFF: MemberChange = {
  body: { role: 'staff' },
  icon: 'shield-account-outline',
  label: 'Add to staff',
  summary: 'Full access to the console',
  consequence: 'Staff can change every setting, handle payments, and add or remove other staff.',
  successText: 'Added to staff',
  destructive: false,
};

export const REMOVE_STAFF: MemberChange = {
  body: { role: 'member' },
  icon: 'shield-off-outline',
  label: 'Remove from staff',
  summary: 'Stays a member',
  consequence: "Access to this club's console ends right away. Bookings and points stay.",
  successText: 'Removed from staff',
  destructive: true,
};

export const SUSPEND: MemberChange = {
  body: { suspended: true },
  icon: 'account-cancel-outline',
  label: 'Suspend',
  summary: 'Stops new bookings',
  consequence:
    "They won't be able to book courts, join sessions or request lessons, even if they leave and rejoin. What they already booked stays.",
  successText: 'Member suspended',
  destructive: true,
};

export const REINSTATE: MemberChange = {
  body: { suspended: false },
  icon: 'account-check-outline',
  label: 'Lift suspension',
  summary: 'Allows new bookings',
  consequence: "They'll be able to book courts, join sessions and request lessons again.",
  successText: 'Suspension lifted',
  destructive: false,
};
