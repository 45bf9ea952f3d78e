import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../Components/AppText';
import {HeaderBar} from '../../Components/HeaderBar';
import {formatPath} from '../../Models/LocationTree';
import type {CurrentTap} from '../../Stores/Wizard/InitialState';
import {Colors} from '../../Theme';
import type {Navigation} from '../Root/Routes';
import {BatteryChip} from './BatteryChip';
import {styles} from './RunWizardStyle';

const STEPS = ['checklist', 'waiting', 'logging', 'result'] as const;

export type StepProps = {currentTap: CurrentTap};

export function WizardHeader({currentTap, step}: StepProps & {step: (typeof STEPS)[number]}) {
  const {t} = useTranslation();
  const navigation = useNavigation<Navigation>();
  const {tap, path, tapNumber, tapCount} = currentTap;
  const stepIndex = STEPS.indexOf(step);
  return (
    <HeaderBar
      title={t('wizard.tapPosition', {tapNumber, tapCount})}
      backIcon="close"
      onBack={navigation.goBack}
      actions={
        // The probe cannot be changed once an attempt has recorded it.
        <BatteryChip
          onPress={step === 'checklist' ? () => navigation.navigate('Device') : undefined}
        />
      }
    >
      <View style={styles.headerDetails}>
        <AppText role="heading" variant="heading" color={Colors.onHeader} numberOfLines={2}>
          {tap.label}
        </AppText>
        <AppText color={Colors.onHeaderMuted} numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {formatPath(path)}
        </AppText>
        <View
          accessible
          role="img"
          aria-label={t('wizard.stepLabel', {
            number: stepIndex + 1,
            name: t(`wizard.steps.${step}`),
          })}
          style={styles.steps}
        >
          {STEPS.map((name, index) => (
            <View key={name} style={styles.step}>
              <View style={[styles.stepBar, index <= stepIndex && styles.reachedStepBar]} />
              <AppText
                variant="caption"
                color={index === stepIndex ? Colors.onHeader : Colors.onHeaderMuted}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                style={index === stepIndex && styles.currentStepName}
              >
                {t(`wizard.steps.${name}`)}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </HeaderBar>
  );
}
