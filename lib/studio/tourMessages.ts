import type { Ref } from 'react';

import type { FieldOfView } from '@/domain/studio/panorama';
import type { ViewDirection } from '@/domain/studio/vrTour';

export interface LabeledHotspot extends ViewDirection {
  targetRoomId: string;
  label: string;
}

/** A message from the app to the viewer page. */
type TourCommand =
  | ({ type: 'showPanorama'; panoramaUrl: string; imageBase64: string } & FieldOfView)
  | { type: 'setHotspots'; hotspots: LabeledHotspot[] }
  | { type: 'setGyroscope'; isEnabled: boolean };

/** A message from the viewer page to the app. */
export type TourEvent =
  | { type: 'pageLoaded' | 'failed' | 'gyroscopeStopped' }
  | { type: 'panoramaLoaded'; panoramaUrl: string; hasGyroscope: boolean }
  | { type: 'hotspotPressed'; targetRoomId: string }
  | { type: 'panoramaPressed'; direction: ViewDirection };

export interface TourWebViewHandle {
  sendCommand: (command: TourCommand) => void;
}

export interface TourWebViewProps {
  ref: Ref<TourWebViewHandle>;
  onEvent: (event: TourEvent) => void;
}
