import {useTranslation} from 'react-i18next';

import {useConfirm} from '../../Components/ConfirmProvider';
import {useRequest} from '../../Stores/Hooks';
import {ReportActions} from '../../Stores/Report/Actions';
import type {ReportTarget} from '../../Stores/Report/InitialState';
import {useReportTexts} from './useReportTexts';

/** The returned function saves a PDF, and asks first when an image would be missing from it. */
export function useGenerateReport(target: ReportTarget, onSaved: () => void): () => Promise<void> {
  const {t} = useTranslation();
  const {describeMissingImages} = useReportTexts();
  const confirm = useConfirm();
  const [sendGenerate] = useRequest(ReportActions.generate);

  async function generateReport(allowsMissingImages: boolean) {
    const outcome = await sendGenerate({...target, allowsMissingImages});
    const result = outcome.isOk ? outcome.value : null;
    if (result?.status === 'saved') {
      onSaved();
    } else if (result?.status === 'needsConfirmation') {
      const isConfirmed = await confirm({
        title: t('report.missing.confirmTitle'),
        message: `${describeMissingImages(result.missingImages)} ${t('report.missing.confirmMessage')}`,
        confirmLabel: t('report.missing.confirm'),
      });
      if (isConfirmed) {
        await generateReport(true);
      }
    }
  }

  return () => generateReport(false);
}
