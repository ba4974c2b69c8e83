import { useState } from 'react';
import { useEntries } from '../hooks/browse/useEntries.js';
import { useTranslation } from '../hooks/useTranslation.js';
import EntityRow from './EntityRow.js';
import PickerSheet from './PickerSheet.js';

/**
 * A sheet that lists and searches the catalog's crops. A choice calls `onSelect({id, name, nameEn})`,
 * or `onSelectText(typedName)` when that is given, and then `onClose()`.
 */
const CropPickerSheet = ({ isOpen, ...pickerProps }) =>
  isOpen ? <OpenCropPicker {...pickerProps} /> : null;

const OpenCropPicker = ({ onSelect, ...sheetProps }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const cropsQuery = useEntries('crop', query);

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
        <EntityRow
          entity={crop}
          trailingText={null}
          trailing={null}
          onPress={handlePress}
          testID='CropRow'
        />
      )}
      testID='CropPickerSheet'
      {...sheetProps}
    />
  );
};

export default CropPickerSheet;
