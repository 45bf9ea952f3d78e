import {useTranslation} from 'react-i18next';

import type {TapStatus} from '../Models/TapStatus';
import type {Tone} from '../Theme';
import {Badge} from './Badge';
import type {IconName} from './Icon';

type Status = TapStatus | 'aborted';

export const STATUS_APPEARANCE: Record<Status, {tone: Tone; icon: IconName}> = {
  passed: {tone: 'positive', icon: 'check-circle'},
  failed: {tone: 'negative', icon: 'close-circle'},
  skipped: {tone: 'warning', icon: 'minus-circle'},
  pending: {tone: 'neutral', icon: 'circle-outline'},
  aborted: {tone: 'neutral', icon: 'stop-circle-outline'},
};

export function StatusBadge({status}: {status: Status}) {
  const {t} = useTranslation();
  return <Badge {...STATUS_APPEARANCE[status]} text={t(`tapStatus.${status}`)} />;
}
