import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {Colors} from '../Theme';

type Props = {size?: 'small' | 'large'; color?: string};

export function Spinner({size = 'small', color = Colors.header}: Props) {
  const {t} = useTranslation();
  return <ActivityIndicator size={size} color={color} aria-label={t('common.loading')} />;
}
