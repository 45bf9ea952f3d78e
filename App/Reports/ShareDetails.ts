import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import moment from 'moment';

import {i18n} from '../Localization';
import type {ProjectContents, Report} from '../Models/Records';

// A file name holds 255 bytes, and a code point takes up to 4.
const MAX_NAME_CODE_POINTS = 50;
// Reserved on Android, iOS or Windows, or special in the URI that the share sheet parses.
const UNSAFE_CHARACTERS = /[\p{Cc}\p{Cf}:*?"<>|#%]/gu;

/** The file name and the mail fields, in the report's language. */
export function buildShareDetails(
  {project, contacts}: Pick<ProjectContents, 'project' | 'contacts'>,
  report: Pick<Report, 'language' | 'createdAt'>,
) {
  const t = i18n.getFixedT(report.language);
  const nameParts = [
    t('reportDocument.fileName'),
    sanitizeFileName(project.name),
    moment(report.createdAt).format('YYYY-MM-DD'),
  ];
  return {
    fileName: `${compact(nameParts).join(' ')}.pdf`,
    subject: `${t('reportDocument.title')}: ${project.name}`,
    recipients: uniq(compact(contacts.map(contact => contact.email))),
  };
}

function sanitizeFileName(name: string): string {
  const safeName = name.replace(/[/\\]/g, '-').replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  return Array.from(safeName.trim()).slice(0, MAX_NAME_CODE_POINTS).join('').trim();
}
