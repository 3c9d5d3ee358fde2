import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '@/lib/theme';

import { Column } from '../ui/Layout';
import { StateMessage } from '../ui/StateMessage';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column fill style={{ backgroundColor: colors.page }}>
      <StateMessage
        icon="triangleAlert"
        tone="error"
        title={t('common.crashed')}
        message={t('common.crashedMessage')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </Column>
  );
}
