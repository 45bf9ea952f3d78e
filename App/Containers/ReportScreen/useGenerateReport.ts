import compact from 'lodash/compact';
import {useTranslation} from 'react-i18next';

import {useConfirm} from '../../Components/ConfirmProvider';
import {hasMissingImages, type MissingImages} from '../../Models/ReportOverview';
import {useRequest} from '../../Stores/Hooks';
import {ReportActions} from '../../Stores/Report/Actions';
import type {ReportTarget} from '../../Stores/Report/InitialState';
import {useReportTexts} from './useReportTexts';

/** The returned function saves a PDF, and asks first when it would lack the issuer or an image. */
export function useGenerateReport(target: ReportTarget, onSaved: () => void): () => Promise<void> {
  const {t} = useTranslation();
  const {describeMissingImages} = useReportTexts();
  const confirm = useConfirm();
  const [sendGenerate] = useRequest(ReportActions.generate);

  function confirmMissingData(isIssuerMissing: boolean, missingImages: MissingImages) {
    const paragraphs = compact([
      isIssuerMissing && t('report.missing.issuerMessage'),
      hasMissingImages(missingImages) &&
        `${describeMissingImages(missingImages)} ${t('report.missing.confirmMessage')}`,
    ]);
    return confirm({
      title: t(isIssuerMissing ? 'report.missing.issuerTitle' : 'report.missing.confirmTitle'),
      message: paragraphs.join('\n\n'),
      confirmLabel: t('report.missing.confirm'),
    });
  }

  async function generateReport(allowsMissingData: boolean) {
    const outcome = await sendGenerate({...target, allowsMissingData});
    const result = outcome.isOk ? outcome.value : null;
    if (result?.status === 'saved') {
      onSaved();
    } else if (
      result?.status === 'needsConfirmation' &&
      (await confirmMissingData(result.isIssuerMissing, result.missingImages))
    ) {
      await generateReport(true);
    }
  }

  return () => generateReport(false);
}
