import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import QueryBoundary from '../../components/QueryBoundary.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** Renders the screen `children(record)`, or one titled `title` while loading, failed or deleted. */
const RecordBoundary = ({ query, title, children }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  // After a failed refetch, `data` is the outdated record.
  if (query.data && !query.isError) return children(query.data);
  return (
    <Screen>
      <ScreenHeader title={title} />
      <QueryBoundary query={query}>
        {() => (
          <EmptyState icon={SearchX} message={t('logbook_missing')}>
            <Button variant='outlined' label={t('back')} onPress={() => navigation.goBack()} />
          </EmptyState>
        )}
      </QueryBoundary>
    </Screen>
  );
};

export default RecordBoundary;
