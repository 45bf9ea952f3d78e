import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {RowCard} from '../../Components/Card';
import {CheckRow} from '../../Components/CheckRow';
import {useAppSelector} from '../../Stores/Hooks';
import {SettingsActions} from '../../Stores/Settings/Actions';
import {selectLanguageSetting} from '../../Stores/Settings/Selectors';

export function LanguageCard() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const setting = useAppSelector(selectLanguageSetting);
  // Each language is named in itself, so that a user can find theirs from any other.
  const options = [
    {language: null, name: t('settings.phoneLanguage')},
    {language: 'en', name: 'English'},
    {language: 'de', name: 'Deutsch'},
  ] as const;

  return (
    <RowCard>
      {options.map(({language, name}) => (
        <CheckRow
          key={language ?? 'phone'}
          role="radio"
          title={name}
          isChecked={language === setting}
          onToggle={() => dispatch(SettingsActions.setLanguage(language))}
        />
      ))}
    </RowCard>
  );
}
