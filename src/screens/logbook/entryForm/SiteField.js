import { useEffect } from 'react';
import { useNavigation } from '@react-navigation/native';
import OptionField from '../../../components/OptionField.js';
import QueryErrorNotice from '../../../components/QueryErrorNotice.js';
import { formatSiteSubtitle } from '../../../domain/logbook/formatSite.js';
import { getSiteChanges } from '../../../domain/logbook/formChanges.js';
import { useFormValues } from '../../../hooks/logbook/useFormValues.js';
import { useSites } from '../../../hooks/logbook/useSites.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { applyChanges } from './applyChanges.js';
import FieldWithAddButton from './FieldWithAddButton.js';

const WATCHED_FIELDS = ['clientId', 'siteId'];

const selectSite = (form, site) => applyChanges(form, getSiteChanges(form.getValues(), site));

/** Picks or adds a site of the entry's client. `newSite` is one that was just added. */
const SiteField = ({ form, newSite }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { clientId, siteId } = useFormValues(form.control, WATCHED_FIELDS);
  const sitesQuery = useSites(clientId);
  const sites = sitesQuery.data ?? [];

  useEffect(() => {
    if (newSite) selectSite(form, newSite);
  }, [form, newSite]);

  if (!clientId) return null;
  if (sitesQuery.isError) {
    return <QueryErrorNotice query={sitesQuery} message={t('logbook_sites_load_error')} />;
  }

  const options = [
    { value: '', label: t('logbook_no_site') },
    ...sites.map((site) => ({
      value: site.id,
      label: site.name,
      subtitle: formatSiteSubtitle(site),
    })),
  ];

  const handleChange = (selectedId) => {
    const site = sites.find(({ id }) => id === selectedId);
    selectSite(form, site);
  };

  return (
    <FieldWithAddButton
      label={t('logbook_site_new')}
      onPress={() => navigation.navigate('SiteForm', { clientId, isForEntry: true })}
      testID='NewSiteButton'
    >
      <OptionField
        label={t('logbook_site')}
        options={options}
        value={siteId}
        onChange={handleChange}
        testID='SiteField'
      />
    </FieldWithAddButton>
  );
};

export default SiteField;
