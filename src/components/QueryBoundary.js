import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from '../hooks/useTranslation.js';
import Button from './Button.js';
import EmptyState from './EmptyState.js';
import Spinner from './Spinner.js';

/** Renders the loading or error state of a React Query result, and then `children(data)`. */
const QueryBoundary = ({ query, children }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();

  if (query.error?.isUserDataDamaged) {
    return (
      <EmptyState icon={TriangleAlert} message={t('error_user_data_damaged')}>
        <Button label={t('error_user_data_action')} onPress={() => navigation.navigate('Backup')} />
      </EmptyState>
    );
  }
  if (query.isError) {
    return (
      <EmptyState icon={TriangleAlert} message={t('error_load')}>
        <Button variant='outlined' label={t('retry')} onPress={() => query.refetch()} />
      </EmptyState>
    );
  }
  if (query.isPending) return <Spinner style={styles.spinner} />;
  return children(query.data);
};

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: 24 },
});

export default QueryBoundary;
