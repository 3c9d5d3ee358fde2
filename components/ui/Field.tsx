import type { ReactNode } from 'react';

import { radius, sizes, spacing } from '@/constants/tokens';
import { createStyles } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  /** Shares the width of its row equally with other filling fields. */
  fill?: boolean;
}

export function FieldError({ message }: { message?: string }): ReactNode {
  if (!message) return null;
  return (
    <Row gap="xs" role="alert" accessible>
      <Icon name="circleAlert" size={14} color="error" />
      <Text variant="secondaryStrong" color="error">
        {message}
      </Text>
    </Row>
  );
}

/** A label above a control, and its error or hint below. */
export function Field({ label, error, hint, fill, children }: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column fill={fill} style={{ gap: 6 }}>
      <Text variant="secondary" color="secondary">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {!error && Boolean(hint) && (
        <Text variant="caption" color="tertiary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

interface SelectFieldProps extends FieldProps {
  value: string | null;
  placeholder: string;
  onPress: () => void;
  icon?: IconName;
}

/** Looks like an input and opens a picker. */
export function SelectField({
  value,
  placeholder,
  onPress,
  icon = 'chevronDown',
  ...field
}: SelectFieldProps): ReactNode {
  const styles = useControlStyles();
  return (
    <Field {...field}>
      <Touchable
        label={field.label}
        aria-valuetext={value ?? placeholder}
        onPress={onPress}
        style={[styles.control, Boolean(field.error) && styles.invalid]}
      >
        <Column fill>
          <Text color={value ? 'primary' : 'tertiary'} numberOfLines={1}>
            {value || placeholder}
          </Text>
        </Column>
        <Icon name={icon} size={16} color="tertiary" />
      </Touchable>
    </Field>
  );
}

export const useControlStyles = createStyles((colors) => ({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.sunken,
    backgroundColor: colors.sunken,
  },
  focused: { borderColor: colors.brand, backgroundColor: colors.surface },
  invalid: { borderColor: colors.error },
}));
