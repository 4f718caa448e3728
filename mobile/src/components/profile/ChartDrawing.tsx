import { Fragment } from 'react';
import { Line, Path, Text as SvgText } from 'react-native-svg';
import type { ChartLayout, Plot } from '@/domain/profile/chart';
import { colors, fonts, fontSizes, space } from '@/theme';
import type { ScreenPoint } from '@/types/map';

const label = { fontFamily: fonts.regular, fontSize: fontSizes.caption, fill: colors.inkMuted };

/** Starts with a step of no length, which round caps draw as a dot, so that a lone sample between two gaps shows. */
const trace = (curve: ScreenPoint[]) =>
  [curve[0]!, ...curve].map(({ x, y }, index) => `${index ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`).join('');

/** The part of the chart that a touch does not change: its axes and its curves. */
export function ChartDrawing({ layout, plot }: { layout: ChartLayout; plot: Plot }) {
  return (
    <>
      {layout.heightTicks.map(({ at, label: text }) => (
        <Fragment key={text}>
          <Line x1={plot.left} x2={plot.right} y1={at} y2={at} stroke={colors.rule} />
          <SvgText x={plot.left - space.xs} y={at + space.xs} textAnchor="end" {...label}>
            {text}
          </SvgText>
        </Fragment>
      ))}
      {layout.distanceTicks.map(({ at, label: text }) => (
        <Fragment key={text}>
          <Line x1={at} x2={at} y1={plot.bottom} y2={plot.bottom + space.xs} stroke={colors.fieldBorder} />
          <SvgText x={at} y={plot.bottom + space.xs + space.l} textAnchor="middle" {...label}>
            {text}
          </SvgText>
        </Fragment>
      ))}
      {layout.curves.map((curve, index) => (
        <Fragment key={index}>
          <Path d={`${trace(curve)}V${plot.bottom}H${curve[0]!.x}Z`} fill={colors.savedFill} />
          <Path
            testID="terrain-curve"
            d={trace(curve)}
            fill="none"
            stroke={colors.ink}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Fragment>
      ))}
    </>
  );
}
