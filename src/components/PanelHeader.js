import { View } from 'react-native';
import X from 'lucide-react-native/icons/x';
import { useStyles } from '../hooks/useTheme.js';
import { useTranslation } from '../hooks/useTranslation.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

/** The title and close button of a bottom panel or sheet. */
const PanelHeader = ({ title, onClose }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <AppText variant='title' role='heading' style={styles.title}>
        {title}
      </AppText>
      <IconButton icon={X} label={t('close')} onPress={onClose} />
    </View>
  );
};

const createStyles = (theme) => ({
  header: { flexDirection: 'row', alignItems: 'center', padding: 6, paddingLeft: theme.gutter },
  title: { flex: 1 },
});

export default PanelHeader;
