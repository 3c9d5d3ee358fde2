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

/** Returns a past time on the server's clock, at most an hour old: when the ID token was issued. It is 0 if unknown. */
export async function getTokenIssueTimeMs({ auth }: Firebase): Promise<number> {
  const token = await auth.currentUser?.getIdTokenResult().catch(() => undefined);
  return token ? Date.parse(token.issuedAtTime) : 0;
}
