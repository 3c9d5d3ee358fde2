import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BareInput } from '../ui/TextField';

/** A text input that starts one line high and grows to five. */
export function GrowingInput(props: Omit<ComponentProps<typeof BareInput>, 'style'>): ReactNode {
  return <BareInput multiline style={styles.input} {...props} />;
}

const styles = StyleSheet.create({ input: { maxHeight: 124, paddingTop: 10, paddingBottom: 10 } });
