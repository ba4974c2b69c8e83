import Card from '../../components/Card.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import { formatSiteSubtitle } from '../../domain/logbook/formatSite.js';
import { useDeleteSite, useSiteStatus } from '../../hooks/logbook/useSites.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import EntryList from './EntryList.js';
import RecordActions from './RecordActions.js';
import RecordBoundary from './RecordBoundary.js';
import RecordSummary from './RecordSummary.js';
import SiteStatus from './status/SiteStatus.js';

const MAX_PRODUCT_COUNT = 10;

/** A site's status and entries. A null `siteId` shows the client's entries that have no site. */
const SiteDetailScreen = ({ navigation, route }) => {
  const { clientId, siteId } = route.params;
  const { t } = useTranslation();
  const siteQuery = useSiteStatus({ clientId, siteId });
  const deleteMutation = useDeleteSite();

  const renderActions = ({ name, areaHa }) => (
    <RecordActions
      kind='site'
      id={siteId}
      confirmation={{
        title: t('logbook_delete_title', { name }),
        message: t('logbook_site_delete_message'),
      }}
      deleteMutation={deleteMutation}
      onEdit={() =>
        navigation.navigate('SiteForm', { clientId, site: { id: siteId, name, areaHa } })
      }
    />
  );

  return (
    <RecordBoundary query={siteQuery} title={t('logbook_site')}>
      {(site) => (
        <Screen testID='SiteDetail'>
          <ScreenHeader title={t('logbook_site')} actions={siteId && renderActions(site)} />
          <EntryList scope={{ clientId, siteId }} headerQueries={[siteQuery]}>
            <RecordSummary
              name={site.name ?? t('logbook_no_site')}
              subtitle={formatSiteSubtitle(site)}
            >
              <Card>
                <SiteStatus site={site} maxProductCount={MAX_PRODUCT_COUNT} />
              </Card>
            </RecordSummary>
          </EntryList>
        </Screen>
      )}
    </RecordBoundary>
  );
};

export default SiteDetailScreen;
