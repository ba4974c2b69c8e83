import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import EntityRow from '../../components/EntityRow.js';
import Notice from '../../components/Notice.js';
import OptionRow from '../../components/OptionRow.js';
import PickerList from '../../components/PickerList.js';
import Sheet from '../../components/Sheet.js';
import { FILTER_FIELDS_BY_KIND, MAX_VALUES_PER_FIELD } from '../../domain/search/productFilter.js';
import { useEntries } from '../../hooks/browse/useEntries.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** The searchable multi-select sheet of one filter field. `status` stands above its Done button. */
const FilterPickerSheet = ({ kind, filter, status, onToggle, onClose }) => {
  const { t } = useTranslation();
  const field = FILTER_FIELDS_BY_KIND[kind];
  const selectedIds = filter[field] ?? [];
  const isAtLimit = selectedIds.length >= MAX_VALUES_PER_FIELD;

  const renderItem = ({ item: entry }) => {
    const isSelected = selectedIds.includes(entry.id);
    return (
      <EntityRow
        entity={entry}
        RowComponent={OptionRow}
        role='checkbox'
        isSelected={isSelected}
        disabled={isAtLimit && !isSelected}
        onPress={() => onToggle(field, entry.id)}
      />
    );
  };

  return (
    <Sheet isOpen title={t(`filter_field_${kind}`)} onClose={onClose} testID='FilterPickerSheet'>
      <OptionList
        kind={kind}
        renderItem={renderItem}
        footer={
          <View style={styles.footer}>
            {isAtLimit && <Notice message={t('filter_limit', { max: MAX_VALUES_PER_FIELD })} />}
            {status}
            <Button label={t('done')} onPress={onClose} testID='PickerDoneButton' />
          </View>
        }
      />
    </Sheet>
  );
};

const OptionList = ({ kind, ...listProps }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const pagedEntries = useEntries(kind, query);
  return (
    <PickerList
      query={query}
      onQueryChange={setQuery}
      placeholder={t(`search_in_${kind}`)}
      pagedItems={pagedEntries}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  footer: { gap: 8 },
});

export default FilterPickerSheet;
