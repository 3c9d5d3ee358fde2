import type { ReactNode } from 'react';

import { radius, spacing } from '@/constants/tokens';
import { formatFenShort } from '@/lib/format/money';
import { createStyles } from '@/lib/theme';

import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const PRESETS_FEN = [5000, 10_000, 20_000, 50_000, 100_000, 200_000];

interface AmountPresetsProps {
  selectedFen: number | undefined;
  onSelect: (amountFen: number) => void;
}

export function AmountPresets({ selectedFen, onSelect }: AmountPresetsProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="sm" wrap>
      {PRESETS_FEN.map((amountFen) => {
        const isSelected = amountFen === selectedFen;
        const label = formatFenShort(amountFen);
        return (
          <Touchable
            key={amountFen}
            label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(amountFen)}
            style={[styles.preset, isSelected && styles.selected]}
          >
            <Text variant="section" color={isSelected ? 'brand' : 'primary'} align="center" fit="line">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  preset: {
    flexBasis: '30%',
    flexGrow: 1,
    paddingVertical: spacing.lg,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandTint },
}));
