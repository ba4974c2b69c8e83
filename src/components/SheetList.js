import { View } from 'react-native';
import { useStyles } from '../hooks/useTheme.js';
import { useTranslation } from '../hooks/useTranslation.js';
import EmptyState from './EmptyState.js';
import ResultList from './ResultList.js';
import SearchField from './SearchField.js';

/** The content of a `Sheet`: a search box, a list and a pinned `footer`. Other props go to the list. */
const SheetList = ({ query, onQueryChange, placeholder, inputRef, footer, ...listProps }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.searchRow}>
        <SearchField
          value={query}
          onChangeText={onQueryChange}
          placeholder={placeholder}
          ref={inputRef}
          testID='SheetSearchInput'
        />
      </View>
      <ResultList
        resetKey={query}
        ListEmptyComponent={listProps.data && <EmptyState message={t('no_matches')} />}
        {...listProps}
      />
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
};

const createStyles = (theme) => ({
  searchRow: { flexDirection: 'row', paddingHorizontal: theme.gutter, paddingBottom: 8 },
  footer: { paddingHorizontal: theme.gutter, paddingVertical: 10 },
});

export default SheetList;
