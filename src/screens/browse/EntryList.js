import { memo, useCallback, useDeferredValue, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../../components/EmptyState.js';
import EntityRow from '../../components/EntityRow.js';
import QueryBoundary from '../../components/QueryBoundary.js';
import ResultList from '../../components/ResultList.js';
import SectionStrip from '../../components/SectionStrip.js';
import { getLocalizedName } from '../../domain/search/entityLabels.js';
import { insertLetterHeadings } from '../../domain/search/letterIndex.js';
import { useEntries } from '../../hooks/browse/useEntries.js';
import { useCatalogNavigation } from '../../hooks/search/useCatalogNavigation.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import IndexRail from './IndexRail.js';

/** A shorter list fits the screen and needs no letters. */
const MIN_INDEXED_ENTRY_COUNT = 10;

const isHeading = (item) => typeof item === 'string';
const getItemType = (item) => (isHeading(item) ? 'heading' : 'entry');

const buildListItems = (entries, language) => {
  const isRanked = entries.some((entry) => entry.matchRank !== undefined);
  if (isRanked || entries.length < MIN_INDEXED_ENTRY_COUNT) return { items: entries };
  return insertLetterHeadings(entries, (entry) => getLocalizedName(entry, language));
};

/** The catalog entries of `kind`: by letter with an index rail, or by rank when they match `text`. */
const EntryList = ({ kind, text }) => {
  const { query, loadNextPage } = useEntries(kind, text);
  return (
    <QueryBoundary query={query}>
      {(entries) => <MemoizedEntries entries={entries} onEndReached={loadNextPage} />}
    </QueryBoundary>
  );
};

const Entries = ({ entries, onEndReached }) => {
  const { t, language } = useTranslation();
  const { openEntity } = useCatalogNavigation();
  const listRef = useRef(null);
  const { items, sections } = useMemo(() => buildListItems(entries, language), [entries, language]);
  // Removing the rail widens every row, which can wait for the second pass.
  const railSections = useDeferredValue(sections) ?? sections;

  const renderItem = useCallback(
    ({ item }) =>
      isHeading(item) ? (
        <SectionStrip title={item} trailingText={t('search_count_column')} testID='LetterHeading' />
      ) : (
        <EntityRow entity={item} onPress={openEntity} trailing={null} />
      ),
    [t, openEntity],
  );

  return (
    <View style={styles.row}>
      <View style={styles.list}>
        <ResultList
          ref={listRef}
          data={items}
          // A further page keeps the first entry's object, and another query replaces it.
          resetKey={entries[0]}
          onEndReached={onEndReached}
          getItemType={getItemType}
          renderItem={renderItem}
          stickyHeaderIndices={sections?.map((section) => section.index)}
          ListEmptyComponent={
            <EmptyState title={t('no_matches')} message={t('search_no_matches_hint')} />
          }
          testID='EntryList'
        />
      </View>
      {railSections && (
        <IndexRail
          sections={railSections}
          onSelect={({ index }) => listRef.current.scrollToIndex({ index, animated: false })}
        />
      )}
    </View>
  );
};

const MemoizedEntries = memo(Entries);

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  list: { flex: 1 },
});

export default EntryList;
