import { ScrollView } from 'react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useStyles } from '../hooks/useTheme.js';
import { useTranslation } from '../hooks/useTranslation.js';
import Button from './Button.js';
import EmptyState from './EmptyState.js';

/** Replaces the whole app after a start-up or rendering failure, and offers a retry. */
const RecoveryScreen = ({ messageKey, onRetry }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content} testID='RecoveryScreen'>
      <EmptyState icon={TriangleAlert} title={t('recovery_title')} message={t(messageKey)}>
        <Button label={t('retry')} onPress={() => onRetry()} />
      </EmptyState>
    </ScrollView>
  );
};

const createStyles = (theme) => ({
  content: { flexGrow: 1, backgroundColor: theme.colors.background },
});

export default RecoveryScreen;
