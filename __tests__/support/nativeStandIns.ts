import { DateTimePickerStandIn } from '@/dev/standIns/DateTimePickerStandIn';
import { MapStandIn } from '@/dev/standIns/MapStandIn';

/** The services that draw native views on a phone. */
export function createNativeStandIns() {
  return { PinMap: MapStandIn, DateTimePicker: DateTimePickerStandIn };
}
