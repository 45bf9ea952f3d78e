import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../Components/Button';
import {Card} from '../../Components/Card';
import {useConfirm} from '../../Components/ConfirmProvider';
import {IconButton} from '../../Components/IconButton';
import {SectionLabel} from '../../Components/SectionLabel';
import {EMPTY_CONTACT_DRAFT, isBlankContact} from '../../Models/ProjectDraft';
import {styles} from './ProjectEditorScreenStyle';
import {ProjectField, type ProjectFormProps} from './ProjectField';

export function ContactFields(props: ProjectFormProps) {
  const {form, isReadOnly} = props;
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {fields, append, remove} = useFieldArray({control: form.control, name: 'contacts'});

  async function removeContact(index: number) {
    const isConfirmed =
      isBlankContact(form.getValues(`contacts.${index}`)) ||
      (await confirm({
        title: t('projectEditor.removeTitle'),
        message: t('projectEditor.removeMessage'),
        confirmLabel: t('projectEditor.remove'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      remove(index);
    }
  }

  return (
    <>
      {fields.map((field, index) => (
        <Card key={field.id}>
          <View style={[styles.contactHeader, !isReadOnly && styles.contactHeaderWithButton]}>
            <SectionLabel text={t('projectEditor.contact', {number: index + 1})} />
            {!isReadOnly && (
              <IconButton
                icon="trash-can-outline"
                label={t('projectEditor.removeContact', {number: index + 1})}
                onPress={() => removeContact(index)}
              />
            )}
          </View>
          <ProjectField
            {...props}
            name={`contacts.${index}.name`}
            nextName={`contacts.${index}.role`}
            label={t('projectEditor.contactName')}
            autoCapitalize="words"
            autoComplete="name"
          />
          <ProjectField
            {...props}
            name={`contacts.${index}.role`}
            nextName={`contacts.${index}.phone`}
            label={t('projectEditor.role')}
            textContentType="jobTitle"
          />
          <ProjectField
            {...props}
            name={`contacts.${index}.phone`}
            nextName={`contacts.${index}.email`}
            label={t('projectEditor.phone')}
            inputMode="tel"
            autoComplete="tel"
          />
          <ProjectField
            {...props}
            name={`contacts.${index}.email`}
            label={t('projectEditor.email')}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="email"
          />
        </Card>
      ))}
      {!isReadOnly && (
        <Button
          variant="secondary"
          icon="account-plus-outline"
          label={t('projectEditor.addContact')}
          onPress={() => append(EMPTY_CONTACT_DRAFT, {focusName: `contacts.${fields.length}.name`})}
        />
      )}
    </>
  );
}
