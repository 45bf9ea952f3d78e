import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, Pressable, View} from 'react-native';
import Collapsible from 'react-native-collapsible';
import {useDispatch} from 'react-redux';

import {AppText} from '../../Components/AppText';
import {RowCard} from '../../Components/Card';
import {Icon} from '../../Components/Icon';
import {ListRow} from '../../Components/ListRow';
import {getMailUrl, getPhoneUrl} from '../../Models/ContactLinks';
import type {ProjectDetails} from '../../Models/ProjectDraft';
import type {Contact} from '../../Models/Records';
import {NoticeActions} from '../../Stores/Notice/Actions';
import {Colors, CommonStyles} from '../../Theme';
import {styles} from './ProjectDetailScreenStyle';

const COLLAPSE_DURATION_MS = 200;

const LINK_KINDS = {
  phone: {icon: 'phone-outline', getUrl: getPhoneUrl},
  email: {icon: 'email-outline', getUrl: getMailUrl},
} as const;

/** The customer and the address, with the contacts collapsed under them. */
export function CustomerCard({project, contacts}: ProjectDetails) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const town = `${project.postcode} ${project.city}`.trim();
  const address = [project.street, town].filter(Boolean).join(', ');

  return (
    <RowCard>
      <View>
        <ListRow
          icon="map-marker-outline"
          title={project.customerName}
          subtitle={address}
          trailing={
            contacts.length > 0 && (
              <View style={styles.contactCount}>
                <Icon name="account-outline" size={20} color={Colors.textMuted} />
                <AppText color={Colors.textMuted}>{contacts.length}</AppText>
                <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={Colors.textMuted} />
              </View>
            )
          }
          aria-label={[
            t(isExpanded ? 'projectDetail.hideContacts' : 'projectDetail.showContacts'),
            project.customerName,
            address,
          ].join(', ')}
          onPress={contacts.length > 0 ? () => setIsExpanded(!isExpanded) : undefined}
        />
        <Collapsible
          collapsed={!isExpanded}
          duration={COLLAPSE_DURATION_MS}
          renderChildrenCollapsed={false}
        >
          {contacts.map(contact => (
            <ContactEntry key={contact.id} contact={contact} />
          ))}
        </Collapsible>
      </View>
    </RowCard>
  );
}

function ContactEntry({contact}: {contact: Contact}) {
  return (
    <View style={styles.contact}>
      <View style={styles.contactName}>
        <AppText variant="rowStrong">{contact.name}</AppText>
        {contact.role ? <AppText color={Colors.textMuted}>{contact.role}</AppText> : null}
      </View>
      {contact.phone ? <ContactLink kind="phone" value={contact.phone} /> : null}
      {contact.email ? <ContactLink kind="email" value={contact.email} /> : null}
    </View>
  );
}

function ContactLink({kind, value}: {kind: keyof typeof LINK_KINDS; value: string}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {icon, getUrl} = LINK_KINDS[kind];

  async function openLink() {
    try {
      await Linking.openURL(getUrl(value));
    } catch {
      dispatch(NoticeActions.show({tone: 'neutral', messageKey: `projectDetail.noApp.${kind}`}));
    }
  }

  return (
    <Pressable
      role="link"
      aria-label={t(`projectDetail.link.${kind}`, {value})}
      onPress={openLink}
      style={({pressed}) => [styles.contactLink, pressed && CommonStyles.pressed]}
    >
      <Icon name={icon} />
      <AppText variant="row" color={Colors.header} style={CommonStyles.fill}>
        {value}
      </AppText>
    </Pressable>
  );
}
