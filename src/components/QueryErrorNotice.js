import { StyleSheet } from 'react-native';
import { useTranslation } from '../hooks/useTranslation.js';
import Button from './Button.js';
import Notice from './Notice.js';

/** The `message` and retry button of a failed `query`, among content that stays on screen. */
const QueryErrorNotice = ({ query, message }) => {
  const { t } = useTranslation();
  return (
    <Notice kind='error' role='alert' message={message} testID='QueryErrorNotice'>
      <Button
        variant='outlined'
        isCompact
        label={t('retry')}
        onPress={() => (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch())}
        style={styles.button}
        testID='RetryQueryButton'
      />
    </Notice>
  );
};

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: 6 },
});

export default QueryErrorNotice;
