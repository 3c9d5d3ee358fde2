import { useState } from 'react';

/** Returns `savedText` as it was when typing began, so that saving over another phone's change raises a conflict. */
export function useBaseText(savedText: string, isDirty: boolean): string {
  const [baseText, setBaseText] = useState(savedText);
  if (!isDirty && baseText !== savedText) setBaseText(savedText);
  return baseText;
}
