import { useIsFocused } from '@react-navigation/native';
import { useImperativeHandle, useMemo, useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { useBaseTiles } from '@/hooks/map/useBaseTiles';
import { useOverKeptImagery } from '@/hooks/map/useKeptAreas';
import { useMapCamera, type CameraOptions, type MapControl } from '@/hooks/map/useMapCamera';
import { colors } from '@/theme';
import type { LatLon } from '@/types/geometry';
import type { BaseTiles, MapShape, Size, TileOverlay } from '@/types/map';
import { MapCanvas } from './Canvas/MapCanvas';
import { Legend } from './Surface/Legend';
import { Pin } from './Surface/Pin';
import { LiveViewport, SettledViewport } from './Surface/ViewportContext';

interface Props extends CameraOptions {
  ref?: Ref<MapControl>;
  shapes: MapShape[];
  overlays?: TileOverlay[];
  movable?: boolean;
  placing?: boolean;
  crossings?: LatLon[];
  onTap?(place: LatLon): void;
  /** Views above the map, which can read its viewport. */
  children?: ReactNode;
}

const NONE: never[] = [];
const ignore = () => undefined;

/** A map that fills its parent, with its scale bar and attribution. */
export function MapSurface(props: Props) {
  const [size, setSize] = useState<Size | null>(null);
  const base = useBaseTiles();
  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that is out of sight has no size in the browser.
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }
  return (
    <View style={styles.surface} onLayout={measure}>
      {size && base && <SizedMap {...props} size={size} base={base} />}
    </View>
  );
}

function Crossings({ places }: { places: LatLon[] }) {
  return places.map((place, index) => (
    <Pin key={index} place={place} label="Crossing" sizePx={24} style={{ backgroundColor: colors.warning }}>
      <Icon name="close" size={18} />
    </Pin>
  ));
}

function SizedMap({
  ref,
  size,
  base,
  shapes,
  movable = false,
  placing = false,
  onTap = ignore,
  ...props
}: Props & { size: Size; base: BaseTiles }) {
  const { live, settled, control, canvas } = useMapCamera(size, props);
  const overlays = useOverKeptImagery(props.overlays ?? NONE);
  // Android's map restores stale children when it returns to the window, so it is mounted only while it shows.
  const focused = useIsFocused();
  useImperativeHandle(ref, () => control, [control]);
  const liveView = useMemo(() => ({ ...live, ...size }), [live, size]);
  const settledView = useMemo(() => ({ ...settled, ...size }), [settled, size]);

  return (
    <SettledViewport value={settledView}>
      <LiveViewport value={liveView}>
        {focused && <MapCanvas {...{ ...canvas, size, base, overlays, shapes, movable, placing, onTap }} />}
        <Crossings places={props.crossings ?? NONE} />
        <Legend />
        {props.children}
      </LiveViewport>
    </SettledViewport>
  );
}

// A browser scrolls a box whose overflow is only hidden, to bring a focused handle at its edge into view.
const overflow = (Platform.OS === 'web' ? 'clip' : 'hidden') as 'hidden';

const styles = StyleSheet.create({ surface: { flex: 1, overflow, backgroundColor: colors.rule } });
