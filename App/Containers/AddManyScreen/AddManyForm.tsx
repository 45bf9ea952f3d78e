import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../Components/AppText';
import {Button} from '../../Components/Button';
import {Callout} from '../../Components/Callout';
import {Chip} from '../../Components/Chip';
import {EqualWidthRow} from '../../Components/EqualWidthRow';
import {FormField} from '../../Components/FormField';
import {FormScrollContent} from '../../Components/FormScrollContent';
import {HeaderBar} from '../../Components/HeaderBar';
import {LOCATION_ICONS} from '../../Components/Icon';
import {Screen} from '../../Components/Screen';
import {SectionLabel} from '../../Components/SectionLabel';
import {
  buildTapTemplates,
  listRangeNames,
  locationRangeSchema,
  RANGE_KINDS,
  type RangeKind,
  type TapCounts,
} from '../../Models/LocationRange';
import {formatPath, type LocationNode} from '../../Models/LocationTree';
import {listChildKinds, listChildLocations} from '../../Models/StructureChanges';
import {useAppSelector, useRequest} from '../../Stores/Hooks';
import {selectLocationTree} from '../../Stores/OpenProject/Selectors';
import {StructureActions} from '../../Stores/Structure/Actions';
import {Colors, CommonStyles} from '../../Theme';
import type {Navigation} from '../Root/Routes';
import {useConfirmReopen} from '../Shared/useConfirmReopen';
import {useDiscardGuard} from '../Shared/useDiscardGuard';
import {RangePreview} from './RangePreview';
import {TapCountCard} from './TapCountCard';

const INITIAL_KIND = 'room';
const INITIAL_TAP_COUNTS: TapCounts = {washbasin: 1, shower: 0, kitchenSink: 0, other: 0};

type Props = {projectId: string; parent: LocationNode | null};

export function AddManyForm({projectId, parent}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation<Navigation>();
  const confirmReopen = useConfirmReopen();
  const [addLocations, isSaving] = useRequest(StructureActions.addLocations);
  const [kind, setKind] = useState<RangeKind>(INITIAL_KIND);
  const [tapCounts, setTapCounts] = useState(INITIAL_TAP_COUNTS);
  const {control, handleSubmit, getValues, setValue, setFocus, clearErrors, formState} = useForm({
    resolver: zodResolver(locationRangeSchema),
    defaultValues: {prefix: t(`addMany.defaultPrefix.${INITIAL_KIND}`), first: '', last: ''},
    mode: 'onTouched',
  });
  const allowLeaving = useDiscardGuard(formState.isDirty || tapCounts !== INITIAL_TAP_COUNTS);

  const parentId = parent?.location.id ?? null;
  const siblings = listChildLocations(useAppSelector(selectLocationTree), parentId);
  const canHoldUnits = listChildKinds(parent?.location.kind ?? null).includes('unit');
  const range = locationRangeSchema.safeParse(useWatch({control})).data;
  const names = range ? listRangeNames(range) : [];
  const existingNames = names.filter(name => siblings.some(sibling => sibling.name === name));
  const taps = buildTapTemplates(tapCounts, type => t(`tapType.${type}`));

  // Only the edited field is revalidated, but a change of `first` can resolve an error of `last`.
  const isRangeValid = range !== undefined;
  useEffect(() => {
    if (isRangeValid) {
      clearErrors();
    }
  }, [isRangeValid, clearErrors]);

  function selectKind(nextKind: RangeKind) {
    if (getValues('prefix') === t(`addMany.defaultPrefix.${kind}`)) {
      setValue('prefix', t(`addMany.defaultPrefix.${nextKind}`));
    }
    setKind(nextKind);
  }

  const submit = handleSubmit(async validRange => {
    const batch = {projectId, parentId, kind, names: listRangeNames(validRange), taps};
    if ((await confirmReopen()) && (await addLocations(batch)).isOk) {
      allowLeaving();
      navigation.goBack();
    }
  });

  return (
    <Screen
      header={<HeaderBar title={t('addMany.title')} backIcon="close" onBack={navigation.goBack} />}
      footer={
        <>
          <RangePreview kind={kind} names={names} tapsPerLocation={taps.length} />
          <Button icon="plus" label={t('common.add')} isBusy={isSaving} onPress={submit} />
        </>
      }
    >
      <FormScrollContent>
        {parent && (
          <AppText color={Colors.textMuted}>
            {t('addMany.parent', {path: formatPath(parent.path)})}
          </AppText>
        )}
        {canHoldUnits && (
          <View role="radiogroup" style={CommonStyles.wrappingRow}>
            {RANGE_KINDS.map(option => (
              <Chip
                key={option}
                icon={LOCATION_ICONS[option]}
                label={t(`addMany.kind.${option}`)}
                isSelected={option === kind}
                onPress={() => selectKind(option)}
              />
            ))}
          </View>
        )}
        <FormField
          control={control}
          name="prefix"
          label={t('addMany.prefix')}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('first')}
        />
        <EqualWidthRow>
          <FormField
            control={control}
            name="first"
            label={t('addMany.first')}
            inputMode="numeric"
            returnKeyType="next"
            onSubmitEditing={() => setFocus('last')}
          />
          <FormField
            control={control}
            name="last"
            label={t('addMany.last')}
            inputMode="numeric"
            returnKeyType="done"
          />
        </EqualWidthRow>
        {existingNames.length > 0 && (
          <Callout
            tone="warning"
            message={t('addMany.existingNames', {
              count: existingNames.length,
              name: existingNames[0],
            })}
          />
        )}
        <SectionLabel text={t(`addMany.taps.${kind}`)} />
        <TapCountCard counts={tapCounts} onChange={setTapCounts} />
      </FormScrollContent>
    </Screen>
  );
}
