import { memo } from 'react';
import { View } from 'react-native';
import mapValues from 'lodash-es/mapValues.js';
import snakeCase from 'lodash-es/snakeCase.js';
import AppText from '../../components/AppText.js';
import Chip from '../../components/Chip.js';
import { formatFilterValue } from '../../domain/search/productFilter.js';
import { useStyles } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { createFilterFieldStyles } from './filterFieldStyles.js';

/** A filter field with few `values`, all shown as checkable chips. */
const FilterChoices = ({ field, values, selectedValues = [], onToggle }) => {
  const styles = useStyles(createFilterFieldStyles);
  const bandStyles = useStyles(createBandStyles);
  const translator = useTranslation();
  const title = translator.t(`filter_field_${snakeCase(field)}`);
  return (
    <View role='group' aria-label={title} style={styles.field}>
      <View style={styles.heading}>
        <AppText variant='row' role='heading'>
          {title}
        </AppText>
      </View>
      <View style={styles.chips}>
        {values.map((value) => (
          <Chip
            key={value}
            role='checkbox'
            aria-checked={selectedValues.includes(value)}
            isSelected={selectedValues.includes(value)}
            label={formatFilterValue(translator, field, value)}
            onPress={() => onToggle(field, value)}
            style={field === 'toxCategories' && bandStyles[value]}
          />
        ))}
      </View>
    </View>
  );
};

const createBandStyles = (theme) =>
  mapValues(theme.toxColors, ({ background }) => ({
    borderLeftWidth: 12,
    borderLeftColor: background,
  }));

export default memo(FilterChoices);
