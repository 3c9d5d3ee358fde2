import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type ComponentType, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, spacing } from '@/constants/tokens';
import { useTheme } from '@/lib/theme';

import { Field, useControlStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { getHitSlop, Touchable } from './Touchable';

type BareInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A themed text input without a frame. Inside a sheet it lifts the sheet above the keyboard. */
export function BareInput({ style, ...props }: BareInputProps): ReactNode {
  const { colors, scheme } = useTheme();
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input = (isInSheet ? BottomSheetTextInput : TextInput) as ComponentType<BareInputProps>;
  return (
    <Input
      placeholderTextColor={colors.tertiary}
      cursorColor={colors.brand}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, { color: colors.primary }, style]}
      {...props}
    />
  );
}

/** `maxLength` is left out because it breaks pinyin input on iOS: limit the length in the schema. */
export interface TextFieldProps extends FieldProps, Omit<BareInputProps, 'maxLength' | 'style'> {
  prefix?: string;
  suffix?: string;
}

export function TextField({
  label,
  error,
  hint,
  fill,
  prefix,
  suffix,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const controlStyles = useControlStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} error={error} hint={hint} fill={fill}>
      <View
        style={[controlStyles.control, isFocused && controlStyles.focused, Boolean(error) && controlStyles.invalid]}
      >
        {prefix !== undefined && (
          <Text color="secondary" style={styles.affix}>
            {prefix}
          </Text>
        )}
        <BareInput
          aria-label={label}
          style={props.multiline && styles.multiline}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {suffix !== undefined && (
          <Text variant="secondary" color="tertiary" style={styles.affix}>
            {suffix}
          </Text>
        )}
      </View>
    </Field>
  );
}

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const controlStyles = useControlStyles();
  return (
    <View style={controlStyles.control}>
      <Icon name="search" size={18} color="tertiary" />
      <BareInput
        role="searchbox"
        aria-label={props.placeholder}
        enterKeyHint="search"
        autoCorrect={false}
        autoCapitalize="none"
        {...props}
      />
      {props.value !== '' && (
        <Touchable label={t('common.clear')} onPress={() => props.onChangeText('')} hitSlop={getHitSlop(18)}>
          <Icon name="circleX" size={18} color="tertiary" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // Longer text scrolls, so that the field fits between the header and the keyboard of a small phone.
  multiline: { minHeight: 104, maxHeight: 208, textAlignVertical: 'top' },
  affix: { flexShrink: 0 },
});
