import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius } from '@/constants/tokens';
import { createStyles } from '@/lib/theme';

import { Icon } from './Icon';

/** The circle of a checkbox. Put it inside a `Touchable` with the role `checkbox` and `aria-checked`. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Icon name="check" size={14} color="onFill" strokeWidth={3} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  circle: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.tertiary,
  },
  checked: { borderColor: colors.brandFill, backgroundColor: colors.brandFill },
}));
