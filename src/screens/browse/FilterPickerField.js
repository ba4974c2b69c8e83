import { View } from 'react-native';
import upperFirst from 'lodash-es/upperFirst.js';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import AppText from '../../components/AppText.js';
import Chip from '../../components/Chip.js';
import Icon from '../../components/Icon.js';
import Touchable from '../../components/Touchable.js';
import { FILTER_FIELDS_BY_KIND } from '../../domain/search/productFilter.js';
import { useStyles } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { createFilterFieldStyles } from './filterFieldStyles.js';

/** A filter field with many values: a row that opens its picker, and the removable selections. */
const FilterPickerField = ({ kind, selections, onOpen, onToggle }) => {
  const styles = useStyles(createFilterFieldStyles);
  const { t } = useTranslation();
  const ownSelections = selections.filter(({ field }) => field === FILTER_FIELDS_BY_KIND[kind]);
  return (
    <View style={styles.field}>
      <Touchable
        onPress={() => onOpen(kind)}
        style={styles.heading}
        testID={`${upperFirst(kind)}FilterField`}
      >
        <AppText variant='row' style={styles.title}>
          {t(`filter_field_${kind}`)}
        </AppText>
        <Icon icon={CirclePlus} color='action' size={24} />
      </Touchable>
      {ownSelections.length > 0 && (
        <View style={styles.chips}>
          {ownSelections.map(({ field, value, label }) => (
            <Chip
              key={value}
              isSelected
              isRemovable
              label={label}
              aria-label={t('clear_field', { label })}
              onPress={() => onToggle(field, value)}
              testID='SelectedValueChip'
            />
          ))}
        </View>
      )}
    </View>
  );
};

export default FilterPickerField;
