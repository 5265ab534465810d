import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface AuthState {
  /** False until the stored credentials have been read at launch. */
  isRestored: boolean;
  userId: string | null;
}

const initialState: AuthState = { isRestored: false, userId: null };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<string>) => ({
      isRestored: true,
      userId: action.payload,
    }),
    signedOut: () => ({ isRestored: true, userId: null }),
  },
});

export const { signedIn, signedOut } = authSlice.actions;
