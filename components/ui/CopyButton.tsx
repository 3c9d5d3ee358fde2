import Clipboard from '@react-native-clipboard/clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { showToast } from './Toast';

/** Copies `text` to the clipboard. It is disabled while `text` is empty. */
export function CopyButton({ label, text }: { label: string; text: string }): ReactNode {
  const { t } = useTranslation();

  function copyText(): void {
    Clipboard.setString(text);
    showToast(t('common.copied'));
  }

  return <Button variant="secondary" icon="copy" label={label} disabled={text === ''} onPress={copyText} />;
}
