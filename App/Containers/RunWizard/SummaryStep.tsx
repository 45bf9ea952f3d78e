import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {useDispatch} from 'react-redux';

import {AppText} from '../../Components/AppText';
import {Button} from '../../Components/Button';
import {Callout} from '../../Components/Callout';
import {Card, RowCard} from '../../Components/Card';
import {EmptyState} from '../../Components/EmptyState';
import {HeaderBar} from '../../Components/HeaderBar';
import {TAP_ICONS} from '../../Components/Icon';
import {ListRow} from '../../Components/ListRow';
import {Screen} from '../../Components/Screen';
import {SectionLabel} from '../../Components/SectionLabel';
import {StatusBadge} from '../../Components/StatusBadge';
import {TapProgressBar} from '../../Components/TapProgressBar';
import {formatPath} from '../../Models/LocationTree';
import {TAP_STATUSES, type StatusCounts} from '../../Models/TapStatus';
import {useAppSelector} from '../../Stores/Hooks';
import {WizardActions} from '../../Stores/Wizard/Actions';
import {selectWizardSummary} from '../../Stores/Wizard/Selectors';
import {Colors, CommonStyles} from '../../Theme';
import {styles} from './RunWizardStyle';
import {VerdictBanner} from './VerdictBanner';

export function SummaryStep() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {counts, openTaps} = useAppSelector(selectWizardSummary);
  const hasOpenTaps = openTaps.length > 0;

  return (
    <Screen
      header={
        <HeaderBar title={t('wizard.summary.title')} backIcon="close" onBack={navigation.goBack} />
      }
      footer={
        <>
          {hasOpenTaps && (
            <Button
              label={t('wizard.summary.runOpen', {count: openTaps.length})}
              icon="play"
              onPress={() => dispatch(WizardActions.queueTaps(openTaps.map(({tap}) => tap.id)))}
            />
          )}
          <Button
            label={t('wizard.summary.back')}
            variant={hasOpenTaps ? 'secondary' : 'primary'}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      {counts.total === 0 ? (
        <EmptyState
          icon="faucet"
          title={t('wizard.summary.emptyTitle')}
          message={t('wizard.summary.emptyMessage')}
        />
      ) : (
        <FlatList
          data={openTaps}
          keyExtractor={({tap}) => tap.id}
          contentContainerStyle={[CommonStyles.scrollContent, styles.summaryRows]}
          ListHeaderComponent={<SummaryHeader counts={counts} openCount={openTaps.length} />}
          renderItem={({item: {tap, path, status}}) => (
            <RowCard>
              <ListRow
                icon={TAP_ICONS[tap.type]}
                title={tap.label}
                subtitle={formatPath(path)}
                trailing={<StatusBadge status={status} />}
                onPress={() => dispatch(WizardActions.queueTaps([tap.id]))}
              />
            </RowCard>
          )}
        />
      )}
    </Screen>
  );
}

function SummaryHeader({counts, openCount}: {counts: StatusCounts; openCount: number}) {
  const {t} = useTranslation();
  const progress = t('wizard.summary.passedOfTotal', {passed: counts.passed, count: counts.total});
  return (
    <View style={styles.summaryHeader}>
      {counts.passed === counts.total ? (
        <VerdictBanner status="passed" title={t('wizard.summary.allPassed')} message={progress} />
      ) : (
        <Card>
          <View>
            <AppText role="heading" variant="title">
              {openCount > 0
                ? t('wizard.summary.open', {count: openCount})
                : t('wizard.summary.allDone')}
            </AppText>
            <AppText color={Colors.textMuted}>{progress}</AppText>
          </View>
          <TapProgressBar counts={counts} />
          {TAP_STATUSES.filter(status => counts[status] > 0).map(status => (
            <View key={status} accessible style={styles.spreadRow}>
              <StatusBadge status={status} />
              <AppText variant="title">{counts[status]}</AppText>
            </View>
          ))}
        </Card>
      )}
      {openCount > 0 ? (
        <SectionLabel text={t('wizard.summary.openTaps')} />
      ) : (
        <Callout tone="warning" message={t('wizard.summary.closingHint')} />
      )}
    </View>
  );
}
