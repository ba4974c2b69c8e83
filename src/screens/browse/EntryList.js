import { memo, useRef } from 'react';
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

/** The catalog entries of `kind`: by letter with an index rail, or by rank when they match `text`. */
const EntryList = ({ kind, text }) => (
  <QueryBoundary query={useEntries(kind, text)}>
    {(entries) => <MemoizedEntries entries={entries} />}
  </QueryBoundary>
);

const Entries = ({ entries }) => {
  const { t, language } = useTranslation();
  const { openEntity } = useCatalogNavigation();
  const listRef = useRef(null);
  const isRanked = entries.some((entry) => entry.matchRank !== undefined);
  const { items, sections } =
    !isRanked && entries.length >= MIN_INDEXED_ENTRY_COUNT
      ? insertLetterHeadings(entries, (entry) => getLocalizedName(entry, language))
      : { items: entries, sections: [] };

  const renderItem = ({ item }) =>
    isHeading(item) ? (
      <SectionStrip title={item} trailingText={t('search_count_column')} testID='LetterHeading' />
    ) : (
      <EntityRow entity={item} onPress={openEntity} trailing={null} />
    );

  return (
    <View style={styles.row}>
      <View style={styles.list}>
        <ResultList
          ref={listRef}
          data={items}
          resetKey={entries}
          getItemType={getItemType}
          renderItem={renderItem}
          stickyHeaderIndices={sections.map((section) => section.index)}
          ListEmptyComponent={
            <EmptyState title={t('no_matches')} message={t('search_no_matches_hint')} />
          }
          testID='EntryList'
        />
      </View>
      {sections.length > 0 && (
        <IndexRail
          sections={sections}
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
