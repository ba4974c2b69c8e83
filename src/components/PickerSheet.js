import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from '../hooks/useTranslation.js';
import Button from './Button.js';
import EmptyState from './EmptyState.js';
import ListSheet from './ListSheet.js';
import QueryBoundary from './QueryBoundary.js';

const getItemId = (item) => item.id;

/**
 * An open `ListSheet` over the rows of the React Query result `itemsQuery`. With `onSelectText`,
 * its footer offers the typed `query` itself.
 */
const PickerSheet = ({ itemsQuery, query, emptyMessage, onSelectText, ...sheetProps }) => {
  const { t } = useTranslation();
  const typedText = query.trim();

  const handleSelectText = () => {
    onSelectText(typedText);
    sheetProps.onClose();
  };

  return (
    <ListSheet
      isOpen
      query={query}
      data={itemsQuery.data}
      keyExtractor={getItemId}
      ListEmptyComponent={
        <QueryBoundary query={itemsQuery}>
          {() => <EmptyState message={emptyMessage ?? t('no_matches')} />}
        </QueryBoundary>
      }
      footer={
        Boolean(onSelectText && typedText) && (
          <Button
            variant='outlined'
            isCompact
            icon={PencilLine}
            label={t('search_use_typed_text', { text: typedText })}
            onPress={handleSelectText}
            testID='UseTypedTextButton'
          />
        )
      }
      {...sheetProps}
    />
  );
};

export default PickerSheet;
