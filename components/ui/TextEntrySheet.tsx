import type { ReactNode } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { createResolver } from '@/lib/createResolver';
import * as z from '@/vendor/zod';

import { Button } from './Button';
import { ChipGroup } from './Chip';
import { FormTextField } from './FormTextField';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { useBaseText } from './useBaseText';

interface TextEntrySheetProps extends SheetProps {
  label: string;
  textSchema: z.ZodMiniString<string>;
  submitLabel: string;
  /** `baseText` is the `savedText` that the agent edited. */
  onSubmit: (text: string, baseText: string) => Promise<void>;
  savedText?: string;
  message?: string;
  /** Chips that fill the field. */
  suggestions?: string[];
  multiline?: boolean;
  isDestructive?: boolean;
}

/** Asks for one text. The form outlives the sheet's content, so a dismissal keeps what was typed. */
export function TextEntrySheet({
  label,
  textSchema,
  submitLabel,
  onSubmit,
  savedText = '',
  message,
  suggestions,
  multiline,
  isDestructive,
  ...sheet
}: TextEntrySheetProps): ReactNode {
  const { control, handleSubmit, reset, setValue } = useForm({
    resolver: createResolver(z.object({ text: textSchema })),
    values: { text: savedText },
    // A change from another phone must not replace typed text.
    resetOptions: { keepDirtyValues: true },
  });
  const typedText = useWatch({ control, name: 'text' });
  const baseText = useBaseText(savedText, useFormState({ control }).isDirty);
  const submitText = handleSubmit(async ({ text }) => {
    await onSubmit(text, baseText);
    sheet.onClose();
    reset(undefined, { keepDirtyValues: false });
  });

  return (
    <Sheet {...sheet}>
      {message !== undefined && <Text color="secondary">{message}</Text>}
      {suggestions && (
        <ChipGroup
          options={suggestions.map((value) => ({ value, label: value }))}
          selectedValues={[typedText]}
          onPress={(text) => setValue('text', text, { shouldValidate: true })}
        />
      )}
      <FormTextField control={control} name="text" label={label} multiline={multiline} />
      <Button label={submitLabel} variant={isDestructive ? 'destructive' : 'primary'} onPress={submitText} />
    </Sheet>
  );
}
