import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { gradient, radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/lib/theme';

import { Column, Divider, type LayoutProps } from './Layout';

export function Card({ gap = 'md', hasError, style, ...props }: LayoutProps & { hasError?: boolean }): ReactNode {
  const styles = useStyles();
  return <Column gap={gap} style={[styles.card, hasError && styles.error, style]} {...props} />;
}

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Card gap="none" style={styles.rowGroup}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export function Gradient(props: ViewProps): ReactNode {
  return <LinearGradient {...gradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} {...props} />;
}

/** Use at most one per screen, with `onFill` text. */
export function GradientCard({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <Gradient style={[styles.gradientCard, style]} {...props} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    padding: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  error: { borderColor: colors.error },
  rowGroup: { paddingVertical: 0 },
  gradientCard: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.hero, overflow: 'hidden' },
}));
