import FileDown from 'lucide-react-native/icons/file-down';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import QueryBoundary from '../../components/QueryBoundary.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import SectionStrip from '../../components/SectionStrip.js';
import { joinParts } from '../../domain/product/formatProduct.js';
import { useClient, useDeleteClient } from '../../hooks/logbook/useClients.js';
import { useSiteStatuses } from '../../hooks/logbook/useSites.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import EntryList from './EntryList.js';
import RecordActions from './RecordActions.js';
import RecordBoundary from './RecordBoundary.js';
import RecordSummary from './RecordSummary.js';
import SitePreviewList from './status/SitePreviewList.js';

const MAX_SITE_COUNT = 4;

/** A client: its sites with their status, then its entries. */
const ClientDetailScreen = ({ navigation, route }) => {
  const { clientId } = route.params;
  const { t } = useTranslation();
  const clientQuery = useClient(clientId);
  const statusQuery = useSiteStatuses(clientId);
  const deleteMutation = useDeleteClient();

  const renderClient = ({ id, name, kind, notes, entryCount }) => (
    <Screen testID='ClientDetail'>
      <ScreenHeader
        title={t(`logbook_client_kind_${kind}`)}
        actions={
          <RecordActions
            kind='client'
            id={id}
            confirmation={{
              title: t('logbook_delete_title', { name }),
              message: t('logbook_client_delete_message', { count: entryCount }),
            }}
            deleteMutation={deleteMutation}
            onEdit={() => navigation.navigate('ClientForm', { client: { id, name, kind, notes } })}
          />
        }
      />
      <EntryList scope={{ clientId }} headerQueries={[clientQuery, statusQuery]}>
        <RecordSummary
          name={name}
          subtitle={joinParts([t('logbook_entry_count', { count: entryCount }), notes])}
        >
          <ButtonRow>
            <Button
              variant='outlined'
              isCompact
              icon={MapPinPlus}
              label={t('logbook_site_add')}
              onPress={() => navigation.navigate('SiteForm', { clientId })}
              testID='AddSiteButton'
            />
            <Button
              variant='outlined'
              isCompact
              icon={FileDown}
              label={t('logbook_export')}
              onPress={() => navigation.navigate('Export', { clientId })}
              testID='ExportButton'
            />
          </ButtonRow>
        </RecordSummary>
        <SectionStrip title={t('logbook_sites')} />
        <QueryBoundary query={statusQuery}>
          {(sites) => (
            <SitePreviewList
              sites={sites}
              maxCount={MAX_SITE_COUNT}
              clientId={clientId}
              emptyMessage={t('logbook_sites_empty')}
            />
          )}
        </QueryBoundary>
      </EntryList>
    </Screen>
  );

  return (
    <RecordBoundary query={clientQuery} title={t('logbook_client')}>
      {renderClient}
    </RecordBoundary>
  );
};

export default ClientDetailScreen;
