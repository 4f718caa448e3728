import { Icon } from '@/components/shared/Icon';
import { colors } from '@/theme';
import type { LatLon } from '@/types/geometry';
import { Pin } from './Pin';

export function Crossings({ places }: { places: LatLon[] }) {
  return places.map((place, index) => (
    <Pin key={index} place={place} label="Crossing" sizePx={24} style={{ backgroundColor: colors.warning }}>
      <Icon name="close" size={18} />
    </Pin>
  ));
}
