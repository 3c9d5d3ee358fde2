import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, spacing, type Tone } from '@/constants/tokens';
import { useTheme } from '@/lib/theme';

import { TextButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import type { LabeledAction } from './SectionHeader';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: LabeledAction;
  /** Spans the screen without rounded corners. */
  isBanner?: boolean;
}

export function Notice({ message, tone = 'brand', icon = 'info', action, isBanner }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      gap="sm"
      aria-live="polite"
      style={[isBanner ? styles.banner : styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} size={16} color={tone} />
      <Column fill>
        <Text variant="secondary" color={tone}>
          {message}
        </Text>
      </Column>
      {action && <TextButton {...action} color={tone} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, paddingVertical: 10, borderRadius: radius.control },
  banner: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
});
