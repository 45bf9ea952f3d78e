import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {RowCard} from '../../Components/Card';
import {ListRow} from '../../Components/ListRow';
import {useAppSelector} from '../../Stores/Hooks';
import {selectProfileDetails} from '../../Stores/Profile/Selectors';
import type {Navigation} from '../Root/Routes';

/** A run keeps the name that it was started with, so the name is asked for before the run. */
export function TechnicianNameHint() {
  const {t} = useTranslation();
  const navigation = useNavigation<Navigation>();
  const isNameMissing = useAppSelector(state => selectProfileDetails(state)?.displayName === '');
  return (
    isNameMissing && (
      <RowCard>
        <ListRow
          icon="account-edit-outline"
          title={t('wizard.checklist.addName')}
          subtitle={t('wizard.checklist.addNameHint')}
          onPress={() => navigation.navigate('ProfileEditor')}
        />
      </RowCard>
    )
  );
}
