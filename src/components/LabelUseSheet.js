import { useState } from 'react';
import { filterByText } from '../domain/logbook/filterByText.js';
import { formatUseName } from '../domain/product/formatProduct.js';
import { useTranslation } from '../hooks/useTranslation.js';
import AppText from './AppText.js';
import ListSheet from './ListSheet.js';
import OptionRow from './OptionRow.js';

const getSearchText = (use) =>
  [use.cropName, use.cropNameEn, use.pestName, use.pestScientificName].join(' ');

/** A searchable sheet of a product's `uses`. It closes itself before `onSelect(use)`. */
const LabelUseSheet = ({ isOpen, uses, selectedId, onSelect, onClose }) => {
  const { t, language } = useTranslation();
  const [query, setQuery] = useState('');

  const handleClose = () => {
    setQuery('');
    onClose();
  };

  const renderUse = ({ item: use }) => (
    <OptionRow
      title={formatUseName(use, language)}
      subtitle={use.pestScientificName}
      subtitleFont='italic'
      isSelected={use.id === selectedId}
      onPress={() => {
        handleClose();
        onSelect(use);
      }}
      testID='UseOption'
    >
      <AppText font='bold'>{use.doseText ?? t('see_label')}</AppText>
      {use.timing && <AppText color='muted'>{use.timing}</AppText>}
      {use.method && <AppText color='muted'>{use.method}</AppText>}
    </OptionRow>
  );

  return (
    <ListSheet
      isOpen={isOpen}
      title={t('dose_label_uses')}
      placeholder={t('dose_label_uses_search')}
      query={query}
      onQueryChange={setQuery}
      data={filterByText(uses, query, getSearchText)}
      keyExtractor={(use) => use.id}
      renderItem={renderUse}
      onClose={handleClose}
      testID='LabelUseSheet'
    />
  );
};

export default LabelUseSheet;
