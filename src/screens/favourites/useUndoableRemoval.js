import noop from 'lodash-es/noop.js';
import { showToast } from '../../components/ToastHost.js';
import { getFavouriteName } from '../../domain/product/favourites.js';
import { useAddFavourite, useRemoveFavourite } from '../../hooks/favourites/useFavourites.js';
import { useAppContext } from '../../hooks/useAppContext.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/**
 * Returns a function that removes a favourite and offers Undo in a toast. Its promise resolves on
 * failure too, because the query client reports failed mutations.
 */
export const useUndoableRemoval = () => {
  const { haptics } = useAppContext();
  const { t } = useTranslation();
  const { mutate: addFavourite } = useAddFavourite();
  const { mutateAsync: removeFavourite } = useRemoveFavourite();

  const showUndoToast = (favourite) =>
    showToast({
      kind: 'info',
      title: t('favourites_removed'),
      message: getFavouriteName(favourite),
      action: { label: t('undo'), onPress: () => addFavourite(favourite) },
    });

  return (favourite) => {
    haptics.triggerImpact();
    return removeFavourite(favourite.productId).then(() => showUndoToast(favourite), noop);
  };
};
