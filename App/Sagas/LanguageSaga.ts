import {call, select, take} from 'typed-redux-saga';

import {chooseLanguage, i18n} from '../Localization';
import type {Services} from '../Services/Services';
import {SettingsActions} from '../Stores/Settings/Actions';
import {selectLanguageSetting} from '../Stores/Settings/Selectors';
import type {Saga} from './Effects';

export function* watchLanguage({phone}: Services): Saga {
  while (true) {
    const language = yield* select(selectLanguageSetting);
    yield* call(() => i18n.changeLanguage(language ?? chooseLanguage(phone.getLanguageCodes())));
    yield* take(SettingsActions.setLanguage);
  }
}
