import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button.js';
import ListRow from '../../components/ListRow.js';
import SectionStrip from '../../components/SectionStrip.js';
import { useDismissFavouriteChanges } from '../../hooks/update/useCatalogUpdate.js';
import { useStyles } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';

const getChangeKey = (change) =>
  change === 'withdrawn' ? 'withdrawn_from_catalog' : `update_change_${change}`;

/** The favourites that updates withdrew or changed. They stay listed until the user dismisses them. */
const FavouriteChanges = ({ items }) => {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const dismissal = useDismissFavouriteChanges();
  return (
    <View style={styles.list} testID='FavouriteChanges'>
      <SectionStrip title={t('update_favourites_changed', { count: items.length })} />
      {items.map(({ productId, tradeName, changes }) => (
        <ListRow
          key={productId}
          title={tradeName}
          subtitle={changes.map((change) => t(getChangeKey(change))).join('\n')}
          onPress={() => navigation.push('ProductDetail', { productId })}
          testID='FavouriteChangeRow'
        />
      ))}
      <Button
        isCompact
        variant='outlined'
        label={t('update_favourites_dismiss')}
        onPress={() => dismissal.mutate()}
        style={styles.dismissButton}
        testID='DismissChangesButton'
      />
    </View>
  );
};

const createStyles = (theme) => ({
  list: { marginHorizontal: -theme.gutter },
  dismissButton: { alignSelf: 'flex-end', marginTop: 12, marginHorizontal: theme.gutter },
});

export default FavouriteChanges;
