import sortBy from 'lodash-es/sortBy.js';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Chip from '../../../components/Chip.js';
import { matchesPest } from '../../../domain/product/uses.js';
import { useTranslation } from '../../../hooks/useTranslation.js';

const MAX_CHIP_COUNT = 8;

/** Shortcuts to a product's other crops, those with `pestId` first. */
const OtherCrops = ({ crops, pestId, onSelect, onShowAll }) => {
  const { t } = useTranslation();
  const orderedCrops = sortBy(crops, ({ rows }) => !rows.some((use) => matchesPest(use, pestId)));
  const hiddenCount = crops.length - MAX_CHIP_COUNT;
  return (
    <View style={styles.container}>
      <AppText variant='label' color='muted'>
        {t('product_other_crops')}
      </AppText>
      <View style={styles.chips}>
        {orderedCrops.slice(0, MAX_CHIP_COUNT).map((crop) => (
          <Chip key={crop.id} label={crop.name} onPress={() => onSelect(crop)} testID='CropChip' />
        ))}
        {hiddenCount > 0 && (
          <Chip
            icon={Search}
            label={t('product_more_count', { count: hiddenCount })}
            onPress={onShowAll}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});

export default OtherCrops;
