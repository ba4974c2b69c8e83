import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import TextField from '../../components/TextField.js';
import { siteFormSchema } from '../../domain/logbook/formSchemas.js';
import { useSaveSite } from '../../hooks/logbook/useSites.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import FormScreen from './FormScreen.js';

/** Adds a site, or edits `site`. With `isForEntry`, the entry form below selects the new one. */
const SiteFormScreen = ({ navigation, route }) => {
  const { clientId, site, isForEntry } = route.params;
  const { t } = useTranslation();
  const { mutateAsync: saveSite } = useSaveSite();
  const form = useForm({
    resolver: zodResolver(siteFormSchema),
    defaultValues: { name: site?.name ?? '', areaHa: site?.areaHa ?? '' },
  });

  const handleSaved = (id, { areaHa }) => {
    if (isForEntry) navigation.popTo('EntryForm', { newSite: { id, areaHa } }, { merge: true });
    else navigation.goBack();
  };

  return (
    <FormScreen
      form={form}
      title={t(site ? 'logbook_site_edit' : 'logbook_site_new')}
      onSave={(values) => saveSite({ ...values, id: site?.id, clientId })}
      onSaved={handleSaved}
      testID='SiteForm'
    >
      <TextField
        control={form.control}
        name='name'
        label={t('name')}
        hint={t('logbook_site_name_hint')}
        isRequired
        autoFocus={!site}
        testID='NameInput'
      />
      <TextField
        control={form.control}
        name='areaHa'
        label={t('dose_area')}
        suffix='ha'
        inputMode='decimal'
        testID='SiteAreaInput'
      />
    </FormScreen>
  );
};

export default SiteFormScreen;
