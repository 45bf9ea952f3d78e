import chunk from 'lodash/chunk';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';

import {getChartScale} from '../../Models/ChartScale';
import type {RunReadings} from '../../Models/Records';
import {LOG_DURATION_MS} from '../../Models/RunStateMachine';
import {THRESHOLD_C} from '../../Models/Temperature';
import type {ReportImage} from '../ReportData';
import {createText, type Box} from './Boxes';
import {COLORS, type ColorName} from './Styles';

export const CURVE_WIDTH_PX = 64;
const CURVE_HEIGHT_PX = 17;
const CURVE_BUCKET_COUNT = 24;

type ImageOptions = {
  widthPx: number;
  heightPx: number;
  mimeType: 'image/jpeg' | 'image/png';
  className: string;
  missingText: string;
};

/** The whole image, never cropped, or a placeholder with `missingText`. */
export function createImage({path}: ReportImage, options: ImageOptions): Box {
  const {widthPx, heightPx, mimeType, className, missingText} = options;
  const style = `width:${widthPx}px;height:${heightPx}px`;
  return {
    heightPx,
    imagePaths: path === null ? [] : [path],
    render(assets) {
      const base64 = path === null ? undefined : assets.base64ByPath.get(path);
      if (base64 === undefined) {
        const label = createText([{text: missingText, style: 'small', color: 'muted'}], {
          widthPx: widthPx - 2,
        });
        return `<div class="image placeholder" style="${style}">${label.render(assets)}</div>`;
      }
      const source = `data:${mimeType};base64,${base64}`;
      return `<div class="image ${className}" style="${style}"><img alt="" src="${source}"></div>`;
    },
  };
}

/** The run's temperature over the 3 minutes, above a dotted line at the threshold. */
export function createCurve(runId: string, color: ColorName): Box {
  return {
    heightPx: CURVE_HEIGHT_PX,
    runIds: [runId],
    render({readingsByRunId}) {
      const readings = readingsByRunId.get(runId);
      return readings && readings.readingTempsC.length > 1 ? renderCurve(readings, color) : '';
    },
  };
}

/** Keeps the first and last reading and each bucket's extremes, so that no dip disappears. */
export function downsampleReadings({readingTimesMs, readingTempsC}: RunReadings) {
  const points = readingTempsC.map((tempC, index) => ({tempC, timeMs: readingTimesMs[index] ?? 0}));
  const extremes = chunk(points, Math.ceil(points.length / CURVE_BUCKET_COUNT)).flatMap(bucket => [
    minBy(bucket, point => point.tempC),
    maxBy(bucket, point => point.tempC),
  ]);
  const keptPoints = new Set([points[0], ...extremes, points.at(-1)]);
  return points.filter(point => keptPoints.has(point));
}

function renderCurve(readings: RunReadings, color: ColorName): string {
  const points = downsampleReadings(readings);
  const {minC, maxC} = getChartScale(points.map(point => point.tempC));
  const formatX = (timeMs: number) => ((timeMs / LOG_DURATION_MS) * CURVE_WIDTH_PX).toFixed(1);
  const formatY = (tempC: number) =>
    (((maxC - tempC) / (maxC - minC)) * CURVE_HEIGHT_PX).toFixed(1);
  const path = points.map(point => `${formatX(point.timeMs)} ${formatY(point.tempC)}`).join(' ');
  return (
    `<svg class="${color}" width="${CURVE_WIDTH_PX}" height="${CURVE_HEIGHT_PX}">` +
    `<path d="M0 ${formatY(THRESHOLD_C)}H${CURVE_WIDTH_PX}" stroke="${COLORS.muted}" stroke-width=".6" stroke-dasharray="2"/>` +
    `<path d="M${path}" stroke-width="1.2" stroke-linejoin="round"/></svg>`
  );
}
