import {TAP_STATUSES, type StatusCounts} from '../../Models/TapStatus';
import {createRow, createStack, createText, type Box, type Paragraph} from '../Layout/Boxes';
import {CONTENT_WIDTH_PX, type ColorName} from '../Layout/Styles';
import {NOT_PASSED_STATUSES, type ReportData} from '../ReportData';
import type {ReportTexts} from '../ReportTexts';
import {createLabel} from './TableParts';

const FRAME_PADDING_PX = 18;
const FRAME_COLUMN = {widthPx: CONTENT_WIDTH_PX - FRAME_PADDING_PX, indentPx: FRAME_PADDING_PX};
const COUNT_COLUMN = {widthPx: 132, indentPx: FRAME_PADDING_PX};

export function createSummary({counts}: ReportData, texts: ReportTexts): Box {
  const {t} = texts;
  const isFullyDisinfected = counts.total > 0 && counts.passed === counts.total;
  const incompleteColor = counts.failed > 0 ? 'failed' : 'skipped';
  const color: ColorName = isFullyDisinfected ? 'passed' : incompleteColor;
  const verdict = isFullyDisinfected
    ? t('reportDocument.summary.complete')
    : t('reportDocument.summary.incomplete');
  const paragraphs: Paragraph[] = [
    {text: verdict, style: 'verdict', color},
    {text: formatSummaryLine(counts, texts), style: 'body'},
  ];
  const countCells = (['total', ...TAP_STATUSES] as const).map(key => {
    const label = key === 'total' ? t('reportDocument.summary.total') : t(`tapStatus.${key}`);
    const value: Paragraph = {text: String(counts[key]), style: 'verdict'};
    return createText([createLabel(label), value], COUNT_COLUMN);
  });
  return createStack([createText(paragraphs, FRAME_COLUMN), createRow(countCells, {topPx: 10})], {
    topPx: 14,
    bottomPx: 16,
    className: `framed ${color}`,
  });
}

/** Null when every run came from a real probe. */
export function createSimulationWarning({runs}: ReportData, {t}: ReportTexts): Box | null {
  const count = runs.filter(run => run.isSimulated).length;
  if (count === 0) {
    return null;
  }
  const paragraphs: Paragraph[] = [
    {text: t('reportDocument.simulationTitle'), style: 'heading', color: 'failed'},
    {text: t('reportDocument.simulationMessage', {count}), style: 'body'},
  ];
  const frame = {topPx: 8, bottomPx: 12, className: 'framed failed'};
  return createStack([createStack([createText(paragraphs, FRAME_COLUMN)], frame)], {bottomPx: 10});
}

function formatSummaryLine(counts: StatusCounts, {t}: ReportTexts): string {
  if (counts.total === 0) {
    return t('reportDocument.summary.noTaps');
  }
  return [
    t('reportDocument.summary.passed', {count: counts.total, passedCount: counts.passed}),
    ...NOT_PASSED_STATUSES.filter(status => counts[status] > 0).map(status =>
      t(`reportDocument.summary.${status}`, {count: counts[status]}),
    ),
  ].join(' ');
}
