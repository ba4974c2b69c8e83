import { useState } from 'react';
import { getEntityLabels } from '../domain/search/entityLabels.js';
import { useEntitySearch } from '../hooks/search/useEntitySearch.js';
import { useTranslation } from '../hooks/useTranslation.js';
import ListRow from './ListRow.js';
import PickerSheet from './PickerSheet.js';

/**
 * A sheet that lists and searches the catalog's crops. A choice calls `onSelect({id, name, nameEn})`,
 * or `onSelectText(typedName)` when that is given, and then `onClose()`.
 */
const CropPickerSheet = ({ isOpen, ...pickerProps }) =>
  isOpen ? <OpenCropPicker {...pickerProps} /> : null;

const OpenCropPicker = ({ onSelect, ...sheetProps }) => {
  const { t, language } = useTranslation();
  const [query, setQuery] = useState('');
  const cropsQuery = useEntitySearch('crop', query);

  const handlePress = (crop) => {
    onSelect(crop);
    sheetProps.onClose();
  };

  return (
    <PickerSheet
      query={query}
      onQueryChange={setQuery}
      placeholder={t('search_in_crop')}
      itemsQuery={cropsQuery}
      renderItem={({ item: crop }) => (
        <ListRow
          {...getEntityLabels(crop, language)}
          trailing={null}
          onPress={() => handlePress(crop)}
          testID='CropRow'
        />
      )}
      testID='CropPickerSheet'
      {...sheetProps}
    />
  );
};

export default CropPickerSheet;
