import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from './authSlice';

/** Settings that persist between launches, until sign-out. */
export interface Preferences {
  /** The city to search in instead of the phone's position. */
  city: string | null;
  /** The club that the console shows to staff of several clubs. */
  consoleClubId: string | null;
  hasAnsweredAlertsPrompt: boolean;
}

const initialState: Preferences = {
  city: null,
  consoleClubId: null,
  hasAnsweredAlertsPrompt: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { preferencesChanged } = preferencesSlice.actions;
