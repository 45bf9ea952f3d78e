import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useStore} from 'react-redux';

import {Button} from '../../Components/Button';
import {EmptyState} from '../../Components/EmptyState';
import {HeaderBar} from '../../Components/HeaderBar';
import {LoadingState} from '../../Components/LoadingState';
import {Screen} from '../../Components/Screen';
import {useAppSelector} from '../../Stores/Hooks';
import {OpenProjectActions} from '../../Stores/OpenProject/Actions';
import {selectLoadStatus} from '../../Stores/OpenProject/Selectors';
import type {RootState} from '../../Stores/RootState';
import type {Navigation} from '../Root/Routes';
import {MissingRecordScreen} from './MissingRecordScreen';

type Props = {projectId: string; title: string; children: ReactNode};

/** Opens the project and renders `children` once the OpenProject selectors describe it. */
export function OpenProjectGate({projectId, title, children}: Props) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const store = useStore<RootState>();
  const navigation = useNavigation<Navigation>();
  const status = useAppSelector(state => selectLoadStatus(state, projectId));

  useFocusEffect(
    useCallback(() => {
      if (selectLoadStatus(store.getState(), projectId) !== 'ready') {
        dispatch(OpenProjectActions.open(projectId));
      }
    }, [dispatch, store, projectId]),
  );

  if (status === 'ready') {
    return children;
  }
  if (status === 'missing') {
    return (
      <MissingRecordScreen
        headerTitle={title}
        icon="folder-remove-outline"
        title={t('openProject.missingTitle')}
        message={t('openProject.missingMessage')}
        actionLabel={t('openProject.missingAction')}
        onAction={navigation.popToTop}
      />
    );
  }
  return (
    <Screen header={<HeaderBar title={title} onBack={navigation.goBack} />}>
      {status === 'loading' && <LoadingState />}
      {status === 'error' && (
        <EmptyState
          tone="negative"
          icon="database-alert-outline"
          title={t('openProject.errorTitle')}
          message={t('openProject.errorMessage')}
        >
          <Button
            label={t('common.tryAgain')}
            onPress={() => dispatch(OpenProjectActions.open(projectId))}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
