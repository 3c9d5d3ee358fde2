import Clipboard from '@react-native-clipboard/clipboard';

import { i18n } from '@/lib/i18n';

import { showToast } from './Toast';

export function copyText(text: string): void {
  Clipboard.setString(text);
  showToast(i18n.t('common.copied'));
}
