import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/tokens';
import { createStyles } from '@/lib/theme';

import { BackButton } from './BackButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  /** The root of a tab: a large title and no back button. */
  isTab?: boolean;
  actions?: ReactNode;
  /** Stays under the title: a segmented control, a search field or filter chips. */
  toolbar?: ReactNode;
}

export function Header({ title, isTab, actions, toolbar }: HeaderProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Column style={[styles.header, { paddingTop: insets.top }]}>
      <Row gap="sm" justify="space-between" style={isTab ? styles.tabBar : styles.stackBar}>
        {!isTab && (
          <Row style={styles.side}>
            <BackButton />
          </Row>
        )}
        <Text variant={isTab ? 'title' : 'section'} role="heading" numberOfLines={1}>
          {title}
        </Text>
        <Row gap="sm" justify="flex-end" style={!isTab && [styles.side, styles.actions]}>
          {actions}
        </Row>
      </Row>
      {Boolean(toolbar) && (
        <Column gap="md" style={styles.toolbar}>
          {toolbar}
        </Column>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  header: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.surface },
  tabBar: { minHeight: 56, paddingHorizontal: spacing.lg },
  stackBar: { minHeight: sizes.button, paddingHorizontal: spacing.xs },
  side: { flexGrow: 1, flexBasis: 0, minWidth: 56 },
  actions: { paddingRight: spacing.sm },
  toolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
