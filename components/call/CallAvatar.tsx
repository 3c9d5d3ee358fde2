import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/lib/theme';

import { Avatar } from '../ui/Avatar';

/** An avatar inside two rings, which pulse while the call rings. */
export function CallAvatar({ name, isRinging }: { name: string; isRinging: boolean }): ReactNode {
  const styles = useStyles();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(isRinging ? withRepeat(withTiming(1.1, { duration: 900 }), -1, true) : withTiming(1));
    return () => cancelAnimation(scale);
  }, [scale, isRinging]);

  return (
    <View style={styles.frame}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.ring, styles.outerRing, pulseStyle]}>
        <View style={[styles.ring, styles.innerRing]} />
      </Animated.View>
      <Avatar name={name} size={112} isOnFill />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { padding: spacing.xxl },
  ring: { borderRadius: radius.pill, backgroundColor: colors.glass },
  outerRing: { padding: spacing.lg, opacity: 0.45 },
  innerRing: { flex: 1 },
}));
