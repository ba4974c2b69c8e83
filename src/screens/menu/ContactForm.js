import { useRef, useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import AppText from '../../components/AppText.js';
import BottomPanel from '../../components/BottomPanel.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import ChipGroup from '../../components/ChipGroup.js';
import Notice from '../../components/Notice.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import ScrollBody from '../../components/ScrollBody.js';
import TextField from '../../components/TextField.js';
import {
  BRAND_OFFER_LAST_DAY,
  buildMailtoUrl,
  contactFormSchema,
  isBrandOfferOpen,
  REQUEST_TYPES,
} from '../../domain/contact.js';
import { useAppContext } from '../../hooks/useAppContext.js';
import { useCatalogMeta } from '../../hooks/useCatalogMeta.js';
import { useFormField } from '../../hooks/useFormField.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard.js';

/** The contact form, with its initial `requestType` and `name`. Sending opens the mail composer. */
const ContactForm = ({ requestType, name = '' }) => {
  const { appInfo, clock, links } = useAppContext();
  const { t, formatLongDate } = useTranslation();
  const { data: catalogMeta } = useCatalogMeta();
  const scrollRef = useRef(null);
  const [isAddressPanelOpen, setIsAddressPanelOpen] = useState(false);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(contactFormSchema),
    defaultValues: { requestType, name, message: '' },
  });
  const { value: type, onChange: setType } = useFormField(control, 'requestType');
  useUnsavedChangesGuard(Boolean(formState.dirtyFields.name || formState.dirtyFields.message));

  const openMailComposer = async (values) => {
    const url = buildMailtoUrl({
      address: appInfo.contactEmail,
      subject: `${t(`contact_${type}`)}: ${values.name}`,
      body: [
        `${t(`contact_${type}_name`)}: ${values.name}`,
        values.message,
        t('contact_signature', { appVersion: appInfo.version, version: catalogMeta?.version }),
      ].join('\n\n'),
    });
    if (await links.openUrl(url)) {
      reset(values);
    } else {
      setIsAddressPanelOpen(true);
    }
  };

  // Focus reveals the message input, but can leave its error under the footer.
  const revealMessageError = (errors) => {
    if (!errors.name) scrollRef.current.scrollToEnd({ animated: false });
  };

  return (
    <Screen
      testID='Contact'
      footer={
        <Button
          icon={Mail}
          label={t('contact_send')}
          onPress={() => handleSubmit(openMailComposer, revealMessageError)()}
          testID='ContactSendButton'
        />
      }
    >
      <ScreenHeader title={t('menu_contact')} />
      <ScrollBody ref={scrollRef}>
        <ChipGroup
          label={t('contact_request_type')}
          options={REQUEST_TYPES.map((value) => ({ value, label: t(`contact_${value}`) }))}
          value={type}
          onChange={setType}
        />
        <AppText variant='paragraph'>{t(`contact_${type}_intro`)}</AppText>
        {type === 'brand' && isBrandOfferOpen(clock.now()) && (
          <Notice
            kind='success'
            title={t('contact_offer', { date: formatLongDate(BRAND_OFFER_LAST_DAY) })}
            testID='BrandOffer'
          />
        )}
        <TextField
          control={control}
          name='name'
          label={t(`contact_${type}_name`)}
          isRequired
          testID='ContactNameInput'
        />
        <TextField
          control={control}
          name='message'
          label={t('contact_message')}
          hint={t(`contact_${type}_hint`)}
          isRequired
          multiline
          testID='ContactMessageInput'
        />
        <AppText color='muted'>{t('contact_privacy')}</AppText>
      </ScrollBody>
      <BottomPanel
        isOpen={isAddressPanelOpen}
        title={t('contact_no_mail_title')}
        onClose={() => setIsAddressPanelOpen(false)}
      >
        <AppText variant='paragraph'>{t('contact_no_mail')}</AppText>
        <Card>
          <AppText selectable variant='row' testID='ContactAddress'>
            {appInfo.contactEmail}
          </AppText>
        </Card>
      </BottomPanel>
    </Screen>
  );
};

export default ContactForm;
