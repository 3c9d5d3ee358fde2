import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '@/lib/services/context';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableImageProps {
  uri: string;
  width: number;
  height: number;
  /** While it is false, a drag is left to the parent. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

type Transform = { scale: number; x: number; y: number };

export function ZoomableImage({ uri, width, height, isZoomed, onZoomChange }: ZoomableImageProps): ReactNode {
  const { deviceFiles } = useServices();
  const [aspectRatio, setAspectRatio] = useState(width / height);
  const transform = useSharedValue<Transform>({ scale: 1, x: 0, y: 0 });
  const imageWidth = Math.min(width, height * aspectRatio);
  const imageHeight = imageWidth / aspectRatio;

  function clampToFrame({ scale, x, y }: Transform): Transform {
    'worklet';
    const maxX = Math.max(0, (imageWidth * scale - width) / 2);
    const maxY = Math.max(0, (imageHeight * scale - height) / 2);
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** Keeps the point under `focalX` and `focalY` fixed. */
  function getZoomedTransform(targetScale: number, focalX: number, focalY: number): Transform {
    'worklet';
    const current = transform.get();
    const scale = clamp(targetScale, 1, MAX_SCALE);
    const ratio = scale / current.scale;
    const x = current.x * ratio + (focalX - width / 2) * (1 - ratio);
    const y = current.y * ratio + (focalY - height / 2) * (1 - ratio);
    return clampToFrame({ scale, x, y });
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      transform.set(getZoomedTransform(transform.get().scale * scaleChange, focalX, focalY));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, transform.get().scale > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampToFrame({ scale, x: x + changeX, y: y + changeY }));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(({ x, y }) => {
      transform.set(withTiming(getZoomedTransform(isZoomed ? 1 : DOUBLE_TAP_SCALE, x, y)));
      scheduleOnRN(onZoomChange, !isZoomed);
    });
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={{ width, height, overflow: 'hidden' }}>
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
          <Image
            source={deviceFiles.resolveUri(uri)}
            contentFit="contain"
            style={styles.image}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // expo-image decodes at the size of its view, so a view of twice the size keeps the detail that a zoom shows.
  // With `allowDownscaling` off instead, a large image from a chat could exceed Android's bitmap limit.
  image: {
    position: 'absolute',
    top: '-50%',
    left: '-50%',
    width: '200%',
    height: '200%',
    transform: [{ scale: 0.5 }],
  },
});
