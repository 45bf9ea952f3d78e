import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useFormatter} from '../Localization/useFormatter';
import type {Run, RunResult} from '../Models/Records';
import {Colors, CommonStyles} from '../Theme';
import {Statistic} from './Statistic';
import {TemperatureChart} from './TemperatureChart';

const CURVE_COLORS: Record<RunResult, string> = {
  running: Colors.heat,
  passed: Colors.passed,
  failed: Colors.failed,
  aborted: Colors.pending,
};

/** The statistics and the curve of a run. Renders nothing for a run that never logged. */
export function RunMeasurements({run}: {run: Run}) {
  const {t} = useTranslation();
  const {formatDecimal} = useFormatter();
  if (run.logStartAt === null) {
    return null;
  }
  const statistics = [
    {label: t('runCard.min'), tempC: run.minC},
    {label: t('runCard.mean'), tempC: run.meanC},
    {label: t('runCard.max'), tempC: run.maxC},
  ];
  return (
    <>
      <View style={CommonStyles.row}>
        {statistics.map(({label, tempC}) => (
          <Statistic
            key={label}
            label={label}
            value={tempC === null ? '–' : formatDecimal(tempC)}
            unit={tempC === null ? undefined : '°C'}
          />
        ))}
      </View>
      <TemperatureChart
        readingTimesMs={run.readingTimesMs}
        readingTempsC={run.readingTempsC}
        color={CURVE_COLORS[run.result]}
        style={styles.chart}
      />
    </>
  );
}

const styles = StyleSheet.create({chart: {height: 168}});
