import type { ReactNode } from 'react';

import { TextButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';
import type { Action } from './useAction';

export interface LabeledAction {
  label: string;
  onPress: Action;
  disabled?: boolean;
}

export function SectionHeader({
  title,
  note,
  action,
}: {
  title: string;
  note?: string;
  action?: LabeledAction;
}): ReactNode {
  return (
    <Row gap="md" justify="space-between">
      <Text variant="section" role="heading">
        {title}
      </Text>
      {note !== undefined && (
        <Text variant="secondary" color="tertiary" align="right">
          {note}
        </Text>
      )}
      {action && <TextButton {...action} />}
    </Row>
  );
}
