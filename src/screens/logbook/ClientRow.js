import { useNavigation } from '@react-navigation/native';
import AppText from '../../components/AppText.js';
import ListRow from '../../components/ListRow.js';
import { joinParts } from '../../domain/product/formatProduct.js';
import { useClientPrefetch } from '../../hooks/logbook/useClients.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { CLIENT_KIND_ICONS } from './clientKindIcons.js';

/** A client in the logbook's list. `openSiteCount` of its sites have a running or unknown interval. */
const ClientRow = ({ client, openSiteCount = 0 }) => {
  const navigation = useNavigation();
  const { t, formatDate } = useTranslation();
  const prefetchClient = useClientPrefetch();
  return (
    <ListRow
      icon={CLIENT_KIND_ICONS[client.kind]}
      title={client.name}
      subtitle={joinParts([
        t('logbook_entry_count', { count: client.entryCount }),
        client.lastEntryDate && formatDate(client.lastEntryDate),
      ])}
      onPressIn={() => prefetchClient(client.id)}
      onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
      testID='ClientRow'
    >
      {openSiteCount > 0 && (
        <AppText font='medium' color='warning'>
          {t('logbook_client_open_sites', { count: openSiteCount })}
        </AppText>
      )}
    </ListRow>
  );
};

export default ClientRow;
