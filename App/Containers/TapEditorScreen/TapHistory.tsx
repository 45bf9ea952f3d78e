import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../Components/AppText';
import {Callout} from '../../Components/Callout';
import {Card} from '../../Components/Card';
import {Icon, type IconName} from '../../Components/Icon';
import {RunMeasurements} from '../../Components/RunMeasurements';
import {SectionLabel} from '../../Components/SectionLabel';
import {StatusBadge} from '../../Components/StatusBadge';
import {formatRunTimes, formatTime} from '../../Localization/Formatter';
import {useFormatter} from '../../Localization/useFormatter';
import type {Run, Skip} from '../../Models/Records';
import {useAppSelector} from '../../Stores/Hooks';
import {selectHistoryByTapId} from '../../Stores/OpenProject/Selectors';
import {Colors, CommonStyles} from '../../Theme';
import {useTapDetails} from '../TapPhotos/useTapDetails';
import {styles} from './TapEditorScreenStyle';

/** Every attempt and skip, newest first. */
export function TapHistory({tapId}: {tapId: string}) {
  const {t} = useTranslation();
  const history = useAppSelector(state => selectHistoryByTapId(state).get(tapId));
  const runs = useTapDetails(tapId)?.runs;

  if (!history) {
    return null;
  }
  return (
    <>
      <View style={styles.sectionHeading}>
        <SectionLabel text={t('tapHistory.title')} />
      </View>
      {[...history].reverse().map(({kind, record}) => {
        if (kind === 'skip') {
          return <SkipCard key={record.id} skip={record} />;
        }
        const run = runs?.find(({id}) => id === record.id);
        return run && <AttemptCard key={run.id} run={run} />;
      })}
    </>
  );
}

function AttemptCard({run}: {run: Run}) {
  const {t} = useTranslation();
  const {formatDate, formatRunOutcome} = useFormatter();
  const date = formatDate(run.logStartAt ?? run.startedWaitAt, run.utcOffsetMinutes);
  return (
    <Card>
      <View style={CommonStyles.row}>
        <View style={CommonStyles.fill}>
          <AppText role="heading" variant="rowStrong">
            {t('runCard.attempt', {number: run.attemptNo})}
          </AppText>
          <AppText color={Colors.textMuted}>{formatRunOutcome(run)}</AppText>
        </View>
        <StatusBadge status={run.result === 'running' ? 'pending' : run.result} />
      </View>
      <RunMeasurements run={run} />
      <View style={styles.field}>
        <Detail icon="clock-outline" text={`${date} · ${formatRunTimes(run)}`} />
        <Detail icon="thermometer-bluetooth" text={run.probeName} />
        <Detail icon="account-outline" text={run.technicianName} />
      </View>
      {run.isSimulated && <Callout tone="warning" message={t('tapHistory.simulated')} />}
    </Card>
  );
}

function SkipCard({skip}: {skip: Skip}) {
  const {formatDate} = useFormatter();
  return (
    <Card>
      <View style={CommonStyles.row}>
        <AppText variant="rowStrong" style={CommonStyles.fill}>
          {skip.note}
        </AppText>
        <StatusBadge status="skipped" />
      </View>
      <Detail
        icon="clock-outline"
        text={`${formatDate(skip.skippedAt)} · ${formatTime(skip.skippedAt)}`}
      />
    </Card>
  );
}

function Detail({icon, text}: {icon: IconName; text: string}) {
  if (text === '') {
    return null;
  }
  return (
    <View style={CommonStyles.row}>
      <Icon name={icon} size={18} color={Colors.textMuted} />
      <AppText color={Colors.textMuted} style={CommonStyles.fill}>
        {text}
      </AppText>
    </View>
  );
}
