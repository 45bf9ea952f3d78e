import compact from 'lodash/compact';
import uniqBy from 'lodash/uniqBy';

import type {Contact, RunHeader} from '../../Models/Records';
import {
  createLines,
  createSpacer,
  wrapParagraphs,
  type Box,
  type Column,
  type Paragraph,
} from '../Layout/Boxes';
import {createBlocks, type Block} from '../Layout/Pagination';
import type {ReportData} from '../ReportData';
import {getProbeLabel, type ReportTexts} from '../ReportTexts';
import {createHeading, FULL_WIDTH, SECTION_GAP_PX} from './TableParts';

/** Text of the first page whose length depends on what users entered. */
export type Detail = {title: string; paragraphs: Paragraph[]};

/** `overflow` prints the detail in full on a later page when `box` had to shorten it. */
export type FittedDetail = {box: Box; overflow: Block[]};

export function listDetails(data: ReportData, texts: ReportTexts) {
  const {t, technicianNames} = texts;
  const {project} = data;
  const technicians =
    technicianNames.length > 0
      ? t('reportDocument.measuredBy', {names: technicianNames.join(', ')})
      : '';
  const probes = uniqBy(data.runs, run =>
    [getProbeLabel(run), run.probeFirmware, run.isSimulated].join(),
  ).map(run => formatProbe(run, texts));
  return {
    issuer: {
      title: t('reportDocument.issuer'),
      paragraphs: [
        {text: data.company, style: 'heading'},
        {text: data.technicianName, style: 'body', color: 'muted'},
      ],
    },
    property: {
      title: t('reportDocument.property'),
      paragraphs: [
        {text: project.name, style: 'strong'},
        {text: project.street, style: 'body'},
        {text: `${project.postcode} ${project.city}`, style: 'body'},
      ],
    },
    customer: {
      title: t('reportDocument.customer'),
      paragraphs: [
        {text: project.customerName, style: 'strong'},
        ...data.contacts.flatMap(createContactParagraphs),
      ],
    },
    period: {
      title: t('reportDocument.period'),
      paragraphs: [
        {text: texts.formatDateRange(), style: 'strong'},
        {text: texts.formatTimeZoneNote(), style: 'body'},
        {text: technicians, style: 'body'},
      ],
    },
    probes: {
      title: t('reportDocument.probes'),
      paragraphs: (probes.length > 0 ? probes : [t('reportDocument.noProbes')]).map(text => ({
        text,
        style: 'body',
      })),
    },
  } satisfies Record<string, Detail>;
}

export function fitDetail(
  detail: Detail,
  column: Column,
  maxLineCount: number,
  texts: ReportTexts,
): FittedDetail {
  const lines = wrapParagraphs(detail.paragraphs, column);
  if (lines.length <= maxLineCount) {
    return {box: createLines(lines, column), overflow: []};
  }
  const text = texts.t('reportDocument.seeNextPages');
  const reference = wrapParagraphs([{text, style: 'small', color: 'muted'}], column);
  return {
    box: createLines([...lines.slice(0, maxLineCount - reference.length), ...reference], column),
    overflow: createDetailBlocks(detail, texts),
  };
}

function createDetailBlocks({title, paragraphs}: Detail, texts: ReportTexts): Block[] {
  return createBlocks(
    {boxes: [createHeading(title)], repeatedHeader: [], separator: [createSpacer(SECTION_GAP_PX)]},
    wrapParagraphs(paragraphs, FULL_WIDTH).map(line => createLines([line], FULL_WIDTH)),
    [createHeading(texts.formatContinued(title))],
  );
}

function createContactParagraphs({name, role, phone, email}: Contact): Paragraph[] {
  return [
    {text: compact([name, role]).join(', '), style: 'body'},
    {text: compact([phone, email]).join(' · '), style: 'small', color: 'muted'},
  ];
}

function formatProbe(run: RunHeader, {t}: ReportTexts): string {
  return compact([
    getProbeLabel(run),
    run.probeFirmware && t('reportDocument.firmware', {version: run.probeFirmware}),
    run.isSimulated && t('reportDocument.simulatedProbe'),
  ]).join(', ');
}
