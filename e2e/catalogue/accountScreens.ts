import type { Page } from '@playwright/test';

import { createEmailAddress } from '../support/users';
import type { ScreenEntries } from './types';

// A new address each time avoids the limit on codes per address.
const fillEmail = (page: Page) => page.getByLabel('Email').fill(createEmailAddress());

export const accountScreens = {
  SignInEmail: { user: null, path: '/', variants: { invalid: { steps: ['Send me a code'] } } },
  SignInCode: { user: null, path: '/', steps: [fillEmail, 'Send me a code'] },
  Welcome: { user: 'withoutProfile', path: '/' },
  Profile: {
    user: 'player',
    path: '/profile',
    variants: { coach: { user: 'coach' }, signOut: { steps: [/Sign out/] } },
  },
  EditProfile: { user: 'player', path: '/profile/edit' },
  DeleteAccount: {
    user: 'player',
    path: '/profile/delete',
    variants: { staff: { user: 'staff' } },
  },
  Notifications: { user: 'player', path: '/notifications' },
} satisfies ScreenEntries;
