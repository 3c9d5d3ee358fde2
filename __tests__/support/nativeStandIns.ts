import { DateTimePickerStandIn } from '@/dev/standIns/DateTimePickerStandIn';
import { MapStandIn } from '@/dev/standIns/MapStandIn';

import { createLiveCameraStandIn } from './liveStandIns';
import { sampleVideoStandIn, TourWebViewStandIn } from './studioStandIns';

/** The services that draw native views or use native media on a phone. */
export function createNativeStandIns() {
  return {
    PinMap: MapStandIn,
    DateTimePicker: DateTimePickerStandIn,
    TourWebView: TourWebViewStandIn,
    sampleVideo: sampleVideoStandIn,
    openLiveCamera: async () => createLiveCameraStandIn(),
  };
}
