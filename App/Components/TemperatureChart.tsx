import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {Circle, G, Line, Rect, Text} from 'react-native-svg';
import {LineChart} from 'react-native-svg-charts';

import {formatDuration} from '../Localization/Formatter';
import {getChartScale, type ChartScale} from '../Models/ChartScale';
import type {RunReadings} from '../Models/Records';
import {LOG_DURATION_MS} from '../Models/RunStateMachine';
import {THRESHOLD_C} from '../Models/Temperature';
import {Colors, CommonStyles, SVG_FONT_FAMILY} from '../Theme';

const CONTENT_INSET = {top: 8, right: 6, bottom: 24, left: 28};
const TIME_TICKS = [
  {timeMs: 0, anchor: 'start'},
  {timeMs: 60_000, anchor: 'middle'},
  {timeMs: 120_000, anchor: 'middle'},
  {timeMs: LOG_DURATION_MS, anchor: 'end'},
] as const;
const AXIS_TEXT = {
  fill: Colors.textMuted,
  fontSize: 13,
  fontFamily: SVG_FONT_FAMILY,
};

/** LineChart injects these into its children. */
type DecoratorProps = {
  x?: (timeMs: number) => number;
  y?: (tempC: number) => number;
  width?: number;
  height?: number;
};

type Props = RunReadings & {color: string; style?: StyleProp<ViewStyle>};

export const TemperatureChart = memo(function TemperatureChart({
  readingTimesMs,
  readingTempsC,
  color,
  style,
}: Props) {
  const {t} = useTranslation();
  const scale = getChartScale(readingTempsC);
  const lastTimeMs = readingTimesMs.at(-1) ?? 0;
  return (
    <View
      accessible
      role="img"
      aria-label={t('runCard.chart', {duration: formatDuration(lastTimeMs)})}
      style={style}
    >
      <LineChart
        style={CommonStyles.fill}
        data={readingTempsC}
        xAccessor={({index}) => readingTimesMs[index] ?? 0}
        xMin={0}
        xMax={LOG_DURATION_MS}
        yMin={scale.minC}
        yMax={scale.maxC}
        contentInset={CONTENT_INSET}
        svg={{stroke: color, strokeWidth: 2.5, strokeLinejoin: 'round', strokeLinecap: 'round'}}
      >
        <Axes belowChart scale={scale} />
        <EndMarker timeMs={lastTimeMs} tempC={readingTempsC.at(-1) ?? THRESHOLD_C} color={color} />
      </LineChart>
    </View>
  );
});

type AxesProps = DecoratorProps & {belowChart: true; scale: ChartScale};

// LineChart creates new scale functions for each reading, although the axes rarely change.
function haveSameAxes(previous: AxesProps, next: AxesProps): boolean {
  return (
    previous.width === next.width &&
    previous.height === next.height &&
    previous.scale.minC === next.scale.minC &&
    previous.scale.maxC === next.scale.maxC
  );
}

const Axes = memo(function Axes({x, y, scale}: AxesProps) {
  if (!x || !y) {
    return null;
  }
  const span = {x1: x(0), x2: x(LOG_DURATION_MS)};
  return (
    <G>
      <Rect
        x={span.x1}
        y={y(THRESHOLD_C)}
        width={span.x2 - span.x1}
        height={y(scale.minC) - y(THRESHOLD_C)}
        fill={Colors.failedSurface}
      />
      {scale.ticksC.map(tickC => (
        <G key={tickC}>
          {tickC > THRESHOLD_C && (
            <Line {...span} y1={y(tickC)} y2={y(tickC)} stroke={Colors.pendingSurface} />
          )}
          <Text {...AXIS_TEXT} x={0} y={y(tickC) + 4}>
            {tickC}
          </Text>
        </G>
      ))}
      <Line
        {...span}
        y1={y(THRESHOLD_C)}
        y2={y(THRESHOLD_C)}
        stroke={Colors.failed}
        strokeDasharray="5 4"
      />
      {TIME_TICKS.map(({timeMs, anchor}) => (
        <Text key={timeMs} {...AXIS_TEXT} x={x(timeMs)} y={y(scale.minC) + 20} textAnchor={anchor}>
          {formatDuration(timeMs)}
        </Text>
      ))}
    </G>
  );
}, haveSameAxes);

function EndMarker({
  x,
  y,
  timeMs,
  tempC,
  color,
}: DecoratorProps & {timeMs: number; tempC: number; color: string}) {
  return x && y ? <Circle cx={x(timeMs)} cy={y(tempC)} r={5} fill={color} /> : null;
}
