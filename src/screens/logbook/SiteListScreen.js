import { FlashList } from '@shopify/flash-list';
import EmptyState from '../../components/EmptyState.js';
import QueryBoundary from '../../components/QueryBoundary.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import { getSiteKey, hasOpenInterval } from '../../domain/logbook/siteStatus.js';
import { useSiteStatuses } from '../../hooks/logbook/useSites.js';
import { useStyles } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import FreshDataBoundary from './FreshDataBoundary.js';
import SiteCard from './status/SiteCard.js';

/** Every site of `clientId`, or without one every site that has a running or unknown interval. */
const SiteListScreen = ({ route }) => {
  const { clientId } = route.params;
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const statusQuery = useSiteStatuses(clientId);
  return (
    <Screen testID='SiteList'>
      <ScreenHeader title={t(clientId ? 'logbook_sites' : 'logbook_open_intervals')} />
      <FreshDataBoundary queries={[statusQuery]}>
        <QueryBoundary query={statusQuery}>
          {(sites) => (
            <FlashList
              data={clientId ? sites : sites.filter(hasOpenInterval)}
              keyExtractor={getSiteKey}
              contentContainerStyle={styles.list}
              renderItem={({ item }) => (
                <SiteCard site={item} showsClient={!clientId} style={styles.card} />
              )}
              ListEmptyComponent={<EmptyState message={t('logbook_no_open_intervals')} />}
            />
          )}
        </QueryBoundary>
      </FreshDataBoundary>
    </Screen>
  );
};

const createStyles = (theme) => ({
  list: { paddingTop: 14 },
  card: { marginHorizontal: theme.gutter, marginBottom: 12 },
});

export default SiteListScreen;
