import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, Switch, View } from 'react-native';

import { radius, sizes, spacing, type ColorName, type Tone } from '@/constants/tokens';
import { useTheme } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAction, type Action } from './useAction';

export function IconTile({
  icon,
  tone = 'brand',
  size = 40,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={size > sizes.touchTarget ? 22 : 20} color={tone} />
    </View>
  );
}

export interface ListRowProps {
  title: string;
  /** A string, or nested `Text` elements. */
  subtitle?: ReactNode;
  /** A plain icon, as in a menu. Use `leading` for an `IconTile`, an `Avatar` or a `Photo`. */
  icon?: IconName;
  leading?: ReactNode;
  /** Grey text before the chevron. */
  value?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** A control beside the row's own touch area, so that a screen reader reaches both. It replaces the chevron. */
  control?: ReactNode;
  titleColor?: ColorName;
  onPress?: Action;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  control,
  titleColor,
  onPress,
  disabled,
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const { runAction, isPending } = useAction(() => onPress?.());
  const hasChevron = onPress !== undefined && trailing === undefined && !control;
  const accessory = hasChevron ? <Icon name="chevronRight" size={18} color="tertiary" /> : trailing;
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={titleColor ?? 'secondary'} />)}
      <Column gap="xxs" fill>
        <Text variant={leading ? 'bodyStrong' : 'body'} color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" color="tertiary" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
      </Column>
      {value !== undefined && (
        <Text variant="secondary" color="tertiary" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {isPending ? <ActivityIndicator color={colors.tertiary} /> : accessory}
    </>
  );

  return (
    <Row gap="md">
      {onPress ? (
        <Touchable
          label={title}
          aria-valuetext={value}
          accessibilityHint={typeof subtitle === 'string' ? subtitle : undefined}
          disabled={disabled}
          onPress={runAction}
          style={styles.row}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {control}
    </Row>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const { runAction } = useAction(() => onChange(!value));
  const trackColor = { true: colors.brandFill, false: colors.tertiary };
  return (
    <ListRow
      {...row}
      control={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={runAction}
          disabled={disabled}
          trackColor={trackColor}
          thumbColor={colors.onFill}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.md,
  },
  value: { maxWidth: '60%' },
});
