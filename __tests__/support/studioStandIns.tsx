import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable } from 'react-native';

import { getDemoAsset } from './demoMedia';

export const PRESSED_DIRECTION = { yaw: 30, pitch: -5 };

/** Answers the app's commands as the viewer page does, and renders the panorama and each hotspot as a button. */
export function TourWebViewStandIn({ ref, onEvent }) {
  const [hotspots, setHotspots] = useState([]);
  const reportPageLoad = useEffectEvent(() => onEvent({ type: 'pageLoaded' }));
  useEffect(() => reportPageLoad(), []);
  useImperativeHandle(ref, () => ({
    sendCommand({ type, panoramaUrl, hotspots: nextHotspots }) {
      if (type === 'showPanorama') onEvent({ type: 'panoramaLoaded', panoramaUrl, hasGyroscope: true });
      if (type === 'setHotspots') setHotspots(nextHotspots);
    },
  }));

  return (
    <>
      <Pressable
        role="button"
        aria-label="Panorama"
        onPress={() => onEvent({ type: 'panoramaPressed', direction: PRESSED_DIRECTION })}
      />
      {hotspots.map(({ targetRoomId, label }) => (
        <Pressable
          key={targetRoomId}
          role="button"
          aria-label={`Hotspot ${label}`}
          onPress={() => onEvent({ type: 'hotspotPressed', targetRoomId })}
        />
      ))}
    </>
  );
}

export async function sampleVideoStandIn(_uri: string, positions: number[]) {
  const frameUris = positions.map((_position, index) => getDemoAsset(`living-room-${(index % 4) + 1}.jpg`).uri);
  return { durationSec: getDemoAsset('walkthrough.mp4').duration / 1000, frameUris };
}
