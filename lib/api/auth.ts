import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';

import { verifyCodeContract } from '@/domain/auth/contracts';

import { callFunction } from './callables';
import { throwAppError } from './errors';
import type { Firebase } from './firebase';

/** Reports the uid, or null when signed out, once the stored session has been read and on every change. */
export function watchUid({ auth }: Firebase, onChange: (uid: string | null) => void): () => void {
  return onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null));
}

export async function signInWithCode(firebase: Firebase, input: { phone: string; code: string }): Promise<void> {
  const { token } = await callFunction(firebase, verifyCodeContract, input);
  await signInWithCustomToken(firebase.auth, token).catch(throwAppError);
}

export function endAuthSession({ auth }: Firebase): Promise<void> {
  return signOut(auth);
}
