import type { FirebaseOptions } from 'firebase/app';

function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`The setting ${name} is missing. Set it in .env or in the EAS environment.`);
  return value;
}

/** Each variable is spelled out, because Expo inlines only literal `process.env.EXPO_PUBLIC_*` expressions. */
export function readFirebaseOptions(): FirebaseOptions {
  return {
    apiKey: requireSetting('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
    projectId: requireSetting('EXPO_PUBLIC_FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
    appId: requireSetting('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
  };
}
