import { memo, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { svgPathsOf } from '@/domain/map/svgPaths';
import { toScreen } from '@/domain/map/viewport';
import type { MapShape, Viewport } from '@/types/map';
import { STYLES } from './Canvas/shapeStyle';
import { Anchored } from './Surface/Anchored';
import { useSettledViewport } from './Surface/ViewportContext';

/** Drawn beyond the map's edges, so that a pan does not uncover bare ground at once. */
const MARGIN_PX = 128;
/** Lines of the full width would bury shapes this small. */
const LINE_SHARE = 0.6;
const ROLES = ['saved', 'shown'] as const;

interface Props {
  shapes: MapShape[];
  /** The view that `shapes` were gathered around. Their paths are worked out for it once, and then only moved. */
  around: Viewport;
}

/** Any number of saved shapes in one view above the map. A phone's map would need two native views for each. */
export const SmallShapes = memo(function SmallShapes({ shapes, around }: Props) {
  const view = useSettledViewport();
  const layers = useMemo(
    () =>
      ROLES.map((role) => ({
        role,
        ...svgPathsOf(
          { ...around, width: 0, height: 0 },
          shapes.filter((shape) => (shape.role === 'shown') === (role === 'shown')),
        ),
      })).filter(({ stroke }) => stroke),
    [shapes, around],
  );
  const { x, y } = toScreen(view, around);
  const scale = 2 ** (view.zoom - around.zoom);
  return (
    <Anchored zooms>
      <View aria-hidden testID="small-shapes" style={{ margin: -MARGIN_PX, pointerEvents: 'none' }}>
        <Svg width={view.width + 2 * MARGIN_PX} height={view.height + 2 * MARGIN_PX}>
          <G transform={`translate(${x + MARGIN_PX} ${y + MARGIN_PX}) scale(${scale})`} fill="none">
            {layers.map(({ role, fill, stroke }) => (
              <G key={role}>
                {!!fill && <Path d={fill} fill={STYLES[role].fill} fillRule="nonzero" />}
                {[STYLES[role].casing, STYLES[role].stroke].map(
                  (line) =>
                    line && (
                      <Path
                        key={line.color}
                        d={stroke}
                        stroke={line.color}
                        strokeWidth={(line.width * LINE_SHARE) / scale}
                        strokeLinecap="square"
                      />
                    ),
                )}
              </G>
            ))}
          </G>
        </Svg>
      </View>
    </Anchored>
  );
});
