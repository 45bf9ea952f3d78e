import {useTranslation} from 'react-i18next';

import {useConfirm} from '../../Components/ConfirmProvider';
import type {SavedReport} from '../../Models/ReportOverview';
import {useRequest} from '../../Stores/Hooks';
import {ReportActions} from '../../Stores/Report/Actions';
import {useReportTexts} from './useReportTexts';

/** The returned function opens the share sheet, and asks first when the PDF is outdated. */
export function useShareReport(): (report: SavedReport) => Promise<void> {
  const {t} = useTranslation();
  const {formatCreatedAt} = useReportTexts();
  const confirm = useConfirm();
  const [sendShare] = useRequest(ReportActions.share);

  return async report => {
    const isConfirmed =
      !report.isOutdated ||
      (await confirm({
        title: t('report.shareOutdated.title'),
        message: t('report.shareOutdated.message', {time: formatCreatedAt(report)}),
        confirmLabel: t('report.shareOutdated.confirm'),
      }));
    if (isConfirmed) {
      await sendShare({reportId: report.id, isAfterDialog: report.isOutdated});
    }
  };
}
