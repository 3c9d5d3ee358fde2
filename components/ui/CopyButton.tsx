import type { ReactNode } from 'react';

import { Button } from './Button';
import { copyText } from './copyText';

/** Copies `text` to the clipboard. It is disabled while `text` is empty. */
export function CopyButton({ label, text }: { label: string; text: string }): ReactNode {
  return <Button variant="secondary" icon="copy" label={label} disabled={text === ''} onPress={() => copyText(text)} />;
}
