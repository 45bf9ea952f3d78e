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
import type {Run, RunHeader, Skip} from '../../Models/Records';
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
      {[...history]
        .reverse()
        .map(({kind, record}) =>
          kind === 'run' ? (
            <AttemptCard
              key={record.id}
              header={record}
              run={runs?.find(({id}) => id === record.id)}
            />
          ) : (
            <SkipCard key={record.id} skip={record} />
          ),
        )}
    </>
  );
}

/** `run` is absent until the readings are loaded. */
function AttemptCard({header, run}: {header: RunHeader; run?: Run}) {
  const {t} = useTranslation();
  const {formatDate, formatRunOutcome} = useFormatter();
  const date = formatDate(header.logStartAt ?? header.startedWaitAt, header.utcOffsetMinutes);
  return (
    <Card>
      <View style={CommonStyles.row}>
        <View style={CommonStyles.fill}>
          <AppText role="heading" variant="rowStrong">
            {t('runCard.attempt', {number: header.attemptNo})}
          </AppText>
          <AppText color={Colors.textMuted}>{formatRunOutcome(header)}</AppText>
        </View>
        <StatusBadge status={header.result === 'running' ? 'pending' : header.result} />
      </View>
      {run && <RunMeasurements run={run} />}
      <View style={styles.field}>
        <Detail icon="clock-outline" text={`${date} · ${formatRunTimes(header)}`} />
        <Detail icon="thermometer-bluetooth" text={header.probeName} />
        <Detail icon="account-outline" text={header.technicianName} />
      </View>
      {header.isSimulated && <Callout tone="warning" message={t('tapHistory.simulated')} />}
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
