import { createContext } from 'react';
import { useStore } from 'zustand';

import type { Account } from '../data/account';
import type { Phone } from '../data/phone';
import { useProvided } from './use-provided';

export const PhoneContext = createContext<Phone | null>(null);

export function usePhone(): Phone {
  return useProvided(PhoneContext, 'phone');
}

/** For what is shown both signed in and signed out. */
export function useAccountIfSignedIn(): Account | null {
  return useStore(usePhone().state, (state) => state.account);
}
