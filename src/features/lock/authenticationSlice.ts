import { createSlice } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

interface Authentication {
  /** False in a new process. While the lock is on, false means locked. */
  isAuthenticated: boolean;
  /** The number of background timeouts in this process. */
  expirationCount: number;
}

const initialState: Authentication = { isAuthenticated: false, expirationCount: 0 };

export const authenticationSlice = createSlice({
  name: 'authentication',
  initialState,
  reducers: {
    confirmAuthentication: state => ({ ...state, isAuthenticated: true }),
    expireAuthentication: state => ({
      isAuthenticated: false,
      expirationCount: state.expirationCount + 1,
    }),
  },
  selectors: { selectAuthentication: state => state },
});

export const { confirmAuthentication, expireAuthentication } = authenticationSlice.actions;

export function useAuthentication(): Authentication {
  return useSelector(authenticationSlice.selectors.selectAuthentication);
}
