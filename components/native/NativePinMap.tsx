import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, type LatLng } from 'react-native-maps';

import type { PinMapProps } from '@/lib/services/types';
import { useTheme } from '@/lib/theme';

/** About 900 m from top to bottom. */
const ZOOM = { latitudeDelta: 0.008, longitudeDelta: 0.008 };

export default function NativePinMap({ pin, onPinChange }: PinMapProps): ReactNode {
  const { colors, scheme } = useTheme();
  const mapRef = useRef<MapView>(null);
  const { latitude, longitude } = pin;
  const isInteractive = onPinChange !== undefined;

  useEffect(() => {
    mapRef.current?.animateCamera({ center: { latitude, longitude } });
  }, [latitude, longitude]);

  function movePin({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }): void {
    onPinChange?.(nativeEvent.coordinate);
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={{ ...pin, ...ZOOM }}
      userInterfaceStyle={scheme}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onPress={movePin}
      // Google Maps reports a tap on a labelled place, such as a community, only through this event.
      onPoiClick={movePin}
    >
      <Marker coordinate={pin} pinColor={colors.brandFill} draggable={isInteractive} onDragEnd={movePin} />
    </MapView>
  );
}
