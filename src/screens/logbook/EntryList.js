import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import EmptyState from '../../components/EmptyState.js';
import FloatingButton from '../../components/FloatingButton.js';
import QueryBoundary from '../../components/QueryBoundary.js';
import SectionStrip from '../../components/SectionStrip.js';
import { useEntries } from '../../hooks/logbook/useEntries.js';
import { useIsFirstPass } from '../../hooks/useIsFirstPass.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import EntryRow from './EntryRow.js';
import FreshDataBoundary from './FreshDataBoundary.js';
import { LIST_PROPS } from './listProps.js';

const renderEntry = ({ item }) => <EntryRow entry={item} />;

/**
 * The paged entries of `scope` (`{clientId, siteId?}`) below `children`, with the add button.
 * `headerQueries` are the queries whose data `children` show.
 */
const EntryList = ({ scope, headerQueries, children }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  // The status in `children` fills the first viewport.
  const isFirstPass = useIsFirstPass();
  const { query, loadNextPage } = useEntries(scope, { enabled: !isFirstPass });
  // The header does not wait for the first page.
  const queries = query.isPending ? headerQueries : [...headerQueries, query];
  return (
    <FreshDataBoundary queries={queries}>
      <FlashList
        {...LIST_PROPS}
        data={query.isError ? [] : query.data}
        renderItem={renderEntry}
        onEndReached={loadNextPage}
        ListHeaderComponent={
          <>
            {children}
            <SectionStrip title={t('logbook_entries')} />
          </>
        }
        ListEmptyComponent={
          <QueryBoundary query={query}>
            {() => <EmptyState message={t('logbook_entries_empty')} />}
          </QueryBoundary>
        }
        testID='EntryList'
      />
      <FloatingButton
        label={t('logbook_entry_add')}
        onPress={() => navigation.navigate('EntryForm', scope)}
        testID='AddEntryButton'
      />
    </FreshDataBoundary>
  );
};

export default EntryList;
