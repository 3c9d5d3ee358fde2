import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { SheetProvider } from '@/components/ui/SheetProvider';
import { i18n } from '@/lib/i18n';

beforeAll(() => i18n.changeLanguage('en'));

/** The context that a kit component needs when it is rendered without the app. */
export function KitProviders({ children }) {
  return (
    <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
      <SheetProvider>{children}</SheetProvider>
    </SafeAreaInsetsContext>
  );
}
