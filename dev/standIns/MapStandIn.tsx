import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import type { PinMapProps } from '@/lib/services/types';
import { useTheme } from '@/lib/theme';

const STEP_DEGREES = 0.001;

/** A drawn street grid. Each press moves the pin north-east. */
export function MapStandIn({ pin, onPinChange }: PinMapProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      aria-label="Map"
      disabled={!onPinChange}
      style={StyleSheet.absoluteFill}
      onPress={() => onPinChange?.({ latitude: pin.latitude + STEP_DEGREES, longitude: pin.longitude + STEP_DEGREES })}
    >
      <Svg width="100%" height="100%" viewBox="0 0 360 360" preserveAspectRatio="xMidYMid slice">
        <Rect width={360} height={360} fill={colors.sunken} />
        <Rect x={215} y={110} width={80} height={80} rx={8} fill={colors.successTint} />
        <Path d="M-10 280Q90 230 60 130T90-10" stroke={colors.infoTint} strokeWidth={30} fill="none" />
        <Path
          d="M0 100H360M0 205H360M0 300H360M130 0V360M205 0V360M305 0V360"
          stroke={colors.surface}
          strokeWidth={9}
        />
      </Svg>
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Icon name="mapPin" size={32} color="brand" />
      </Column>
    </Pressable>
  );
}
