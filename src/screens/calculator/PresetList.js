import { View } from 'react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Trash from 'lucide-react-native/icons/trash';
import AppText from '../../components/AppText.js';
import EmptyState from '../../components/EmptyState.js';
import IconButton from '../../components/IconButton.js';
import ListRow from '../../components/ListRow.js';
import QueryBoundary from '../../components/QueryBoundary.js';
import { describePreset } from '../../domain/dose/presets.js';
import { usePresets } from '../../hooks/calculator/usePresets.js';
import { useStyles } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** The saved presets, each with its values and a delete button. */
const PresetList = ({ onSelect, onDelete }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const presetsQuery = usePresets();

  const renderPreset = (preset) => (
    <View key={preset.id} style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          title={preset.name}
          subtitle={preset.tradeName}
          subtitleFont='bold'
          trailing={null}
          onPress={() => onSelect(preset)}
          testID='PresetRow'
        >
          <AppText color='muted'>{describePreset(preset, t)}</AppText>
        </ListRow>
      </View>
      <View style={styles.action}>
        <IconButton
          icon={Trash}
          color='muted'
          label={t('preset_delete', { name: preset.name })}
          onPress={() => onDelete(preset)}
          testID='DeletePresetButton'
        />
      </View>
    </View>
  );

  return (
    <QueryBoundary query={presetsQuery}>
      {(presets) =>
        presets.length > 0 ? (
          presets.map(renderPreset)
        ) : (
          <EmptyState icon={Bookmark} message={t('preset_empty')} />
        )
      }
    </QueryBoundary>
  );
};

const createStyles = (theme) => ({
  row: { flexDirection: 'row' },
  summary: { flex: 1 },
  action: {
    justifyContent: 'center',
    paddingRight: 6,
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.divider,
  },
});

export default PresetList;
