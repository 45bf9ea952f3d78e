import compact from 'lodash/compact';
import {useTranslation} from 'react-i18next';

import {formatTime} from '../../Localization/Formatter';
import {useFormatter} from '../../Localization/useFormatter';
import type {Report} from '../../Models/Records';
import type {MissingImages} from '../../Models/ReportOverview';

export function useReportTexts() {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  return {
    formatCreatedAt: ({createdAt}: Report) => `${formatDate(createdAt)}, ${formatTime(createdAt)}`,
    describeMissingImages: ({photoCount, isLogoMissing}: MissingImages) =>
      compact([
        photoCount > 0 && t('report.missing.photos', {count: photoCount}),
        isLogoMissing && t('report.missing.logo'),
      ]).join(' '),
  };
}
