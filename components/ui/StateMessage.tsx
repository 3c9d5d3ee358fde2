import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, spacing, type Tone } from '@/constants/tokens';
import { useTheme } from '@/lib/theme';

import { Button, TextButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import type { LabeledAction } from './SectionHeader';
import { Text } from './Text';

interface StateMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: LabeledAction & { icon?: IconName };
  secondaryAction?: LabeledAction;
}

/** Fills the space of missing content: an empty list, an error or a denied permission. It says what to do next. */
export function StateMessage({
  icon,
  tone = 'brand',
  title,
  message,
  action,
  secondaryAction,
}: StateMessageProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column gap="xl" align="center" justify="center" style={styles.container}>
      <Column align="center" justify="center" style={[styles.circle, { backgroundColor: colors[`${tone}Tint`] }]}>
        <Icon name={icon} size={44} color={tone} strokeWidth={1.75} />
      </Column>
      <Column gap="sm">
        <Text variant="section" align="center" role="heading">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="secondary" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button {...action} />}
      {secondaryAction && <TextButton {...secondaryAction} />}
    </Column>
  );
}

export function NoResults({ onClear }: { onClear: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="searchX"
      tone="neutral"
      title={t('common.noResults')}
      message={t('common.noResultsMessage')}
      secondaryAction={{ label: t('common.clearFilters'), onPress: onClear }}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.xl, paddingVertical: spacing.xxl },
  circle: { width: 120, height: 120, borderRadius: radius.pill },
});
