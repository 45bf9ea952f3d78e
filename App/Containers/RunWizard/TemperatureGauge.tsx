import clamp from 'lodash/clamp';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Line, Path, Text} from 'react-native-svg';

import {AppText} from '../../Components/AppText';
import {useFormatter} from '../../Localization/useFormatter';
import {THRESHOLD_C} from '../../Models/Temperature';
import {useAppSelector} from '../../Stores/Hooks';
import {selectCurrentTempC} from '../../Stores/Probe/Selectors';
import {Colors, SVG_FONT_FAMILY} from '../../Theme';
import {styles} from './RunWizardStyle';

const SCALE_MIN_C = 20;
const SCALE_MAX_C = 90;
const SWEEP_RADIANS = 1.5 * Math.PI;
const RADIUS = 120;
const ARC_STYLE = {fill: 'none', strokeWidth: 22, strokeLinecap: 'round'} as const;

// The arc's centre is the origin. The open bottom of the dial needs less room than its top.
const VIEW_BOX = '-155 -135 310 250';

// In a lower gauge the largest numerals would touch the arc.
const MIN_HEIGHT_FOR_HUGE_VALUE = 220;

function getPoint(tempC: number, radius: number): {x: number; y: number} {
  const angle = ((tempC - SCALE_MIN_C) / (SCALE_MAX_C - SCALE_MIN_C) - 0.5) * SWEEP_RADIANS;
  return {x: radius * Math.sin(angle), y: -radius * Math.cos(angle)};
}

// Two halves, so that neither exceeds 180 degrees and needs the large-arc flag.
function buildArcPath(fromC: number, toC: number): string {
  const [start, ...ends] = [fromC, (fromC + toC) / 2, toC].map(tempC => {
    const {x, y} = getPoint(tempC, RADIUS);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  return `M ${start} ${ends.map(end => `A ${RADIUS} ${RADIUS} 0 0 1 ${end}`).join(' ')}`;
}

export function TemperatureGauge() {
  const {t} = useTranslation();
  const {formatDecimal, formatTemperature} = useFormatter();
  const tempC = useAppSelector(selectCurrentTempC);
  const [height, setHeight] = useState(0);
  const markerStart = getPoint(THRESHOLD_C, RADIUS - 17);
  const markerEnd = getPoint(THRESHOLD_C, RADIUS + 17);
  return (
    <View
      accessible
      role="img"
      aria-label={
        tempC === null
          ? t('wizard.waiting.noReading')
          : t('wizard.waiting.gauge', {temperature: formatTemperature(tempC)})
      }
      style={styles.gaugeArea}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      <Svg viewBox={VIEW_BOX} width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Path
          {...ARC_STYLE}
          d={buildArcPath(SCALE_MIN_C, SCALE_MAX_C)}
          stroke={Colors.pendingSurface}
        />
        <Path
          {...ARC_STYLE}
          d={buildArcPath(THRESHOLD_C + 1.3, SCALE_MAX_C)}
          stroke={Colors.passedTrack}
        />
        {tempC !== null && (
          <Path
            {...ARC_STYLE}
            d={buildArcPath(SCALE_MIN_C, clamp(tempC, SCALE_MIN_C + 0.1, SCALE_MAX_C))}
            stroke={Colors.heat}
          />
        )}
        <Line
          x1={markerStart.x}
          y1={markerStart.y}
          x2={markerEnd.x}
          y2={markerEnd.y}
          stroke={Colors.text}
          strokeWidth={3}
        />
        <Text
          {...getPoint(THRESHOLD_C, RADIUS + 24)}
          fill={Colors.text}
          fontFamily={SVG_FONT_FAMILY}
          fontSize={17}
          fontWeight="bold"
        >
          {THRESHOLD_C}
        </Text>
      </Svg>
      <View style={[styles.gaugeValue, {paddingTop: height * 0.16}]}>
        <AppText
          variant={height < MIN_HEIGHT_FOR_HUGE_VALUE ? 'valueLarge' : 'valueHuge'}
          color={tempC === null ? Colors.textMuted : Colors.text}
        >
          {tempC === null ? '–' : formatDecimal(tempC)}
        </AppText>
        <AppText variant="title" color={Colors.textMuted}>
          °C
        </AppText>
      </View>
    </View>
  );
}
