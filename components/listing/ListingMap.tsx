import { Suspense, type ReactNode } from 'react';
import { View } from 'react-native';

import { radius } from '@/constants/tokens';
import { useServices } from '@/lib/services/context';
import type { PinMapProps } from '@/lib/services/types';
import { createStyles } from '@/lib/theme';

/** A square map that moves the pin, or without `onPinChange` a strip that leaves touches to the page. */
export function ListingMap(props: PinMapProps): ReactNode {
  const { PinMap } = useServices();
  const styles = useStyles();
  return (
    <View style={[styles.map, props.onPinChange ? styles.picker : styles.preview]}>
      <Suspense>
        <PinMap {...props} />
      </Suspense>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  map: { borderRadius: radius.control, overflow: 'hidden', backgroundColor: colors.sunken },
  preview: { height: 150, pointerEvents: 'none' },
  picker: { aspectRatio: 1 },
}));
