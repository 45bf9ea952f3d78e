import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../Components/Button';
import {Card} from '../../Components/Card';
import {FormScrollContent} from '../../Components/FormScrollContent';
import {HeaderBar} from '../../Components/HeaderBar';
import {Screen} from '../../Components/Screen';
import {SectionLabel} from '../../Components/SectionLabel';
import {projectDraftSchema, type ProjectDraft} from '../../Models/ProjectDraft';
import type {Navigation} from '../Root/Routes';
import {ArchivedCallout} from '../Shared/ArchivedCallout';
import {useDiscardGuard} from '../Shared/useDiscardGuard';
import {ContactFields} from './ContactFields';
import {styles} from './ProjectEditorScreenStyle';
import {ProjectField} from './ProjectField';

type Props = {
  title: string;
  initialDraft: ProjectDraft;
  isReadOnly: boolean;
  /** Resolves to the project's id, or to null when the save failed. */
  onSave: (draft: ProjectDraft) => Promise<string | null>;
};

export function ProjectForm({title, initialDraft, isReadOnly, onSave}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation<Navigation>();
  const form = useForm({
    resolver: zodResolver(projectDraftSchema),
    defaultValues: initialDraft,
  });
  const {isDirty, isSubmitting} = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);
  const fieldProps = {form, isReadOnly};

  const submit = form.handleSubmit(async draft => {
    const projectId = await onSave(draft);
    if (projectId !== null) {
      allowLeaving();
      navigation.popTo('ProjectDetail', {projectId});
    }
  });

  return (
    <Screen
      header={
        <HeaderBar
          title={title}
          backIcon={isReadOnly ? 'chevron-left' : 'close'}
          onBack={navigation.goBack}
        />
      }
      footer={
        !isReadOnly && <Button label={t('common.save')} isBusy={isSubmitting} onPress={submit} />
      }
    >
      <FormScrollContent>
        {isReadOnly && <ArchivedCallout />}
        <Card>
          <ProjectField
            {...fieldProps}
            name="name"
            nextName="customerName"
            label={t('projectEditor.name')}
            autoFocus={initialDraft.name === ''}
          />
          <ProjectField
            {...fieldProps}
            name="customerName"
            nextName="street"
            label={t('projectEditor.customerName')}
            autoCapitalize="words"
            textContentType="organizationName"
          />
        </Card>
        <Card>
          <SectionLabel text={t('projectEditor.address')} />
          <ProjectField
            {...fieldProps}
            name="street"
            nextName="postcode"
            label={t('projectEditor.street')}
            autoCapitalize="words"
            autoComplete="street-address"
          />
          <View style={styles.townRow}>
            <View style={styles.postcode}>
              <ProjectField
                {...fieldProps}
                name="postcode"
                nextName="city"
                label={t('projectEditor.postcode')}
                inputMode="numeric"
                autoComplete="postal-code"
              />
            </View>
            <View style={styles.city}>
              <ProjectField
                {...fieldProps}
                name="city"
                label={t('projectEditor.city')}
                autoCapitalize="words"
                textContentType="addressCity"
              />
            </View>
          </View>
        </Card>
        <ContactFields {...fieldProps} />
      </FormScrollContent>
    </Screen>
  );
}
