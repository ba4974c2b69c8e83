import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from '../hooks/useTranslation.js';
import Button from './Button.js';
import EmptyState from './EmptyState.js';
import QueryBoundary from './QueryBoundary.js';
import QueryErrorNotice from './QueryErrorNotice.js';
import SheetList from './SheetList.js';

/**
 * A `SheetList` over `pagedItems`, a result of `usePagedQuery`. With `onSelectText`,
 * its footer offers the typed `query` itself.
 */
const PickerList = ({
  pagedItems: { query: itemsQuery, loadNextPage },
  query,
  emptyMessage,
  onSelectText,
  onClose,
  ...listProps
}) => {
  const { t } = useTranslation();
  const typedText = query.trim();

  const handleSelectText = () => {
    onSelectText(typedText);
    onClose();
  };

  return (
    <SheetList
      query={query}
      data={itemsQuery.data}
      onEndReached={loadNextPage}
      ListEmptyComponent={
        <QueryBoundary query={itemsQuery}>
          {() => <EmptyState message={emptyMessage ?? t('no_matches')} />}
        </QueryBoundary>
      }
      ListFooterComponent={
        itemsQuery.isFetchNextPageError ? (
          <QueryErrorNotice query={itemsQuery} message={t('error_load')} />
        ) : null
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
      {...listProps}
    />
  );
};

export default PickerList;
