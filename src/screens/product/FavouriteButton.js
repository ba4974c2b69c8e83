import Star from 'lucide-react-native/icons/star';
import IconButton from '../../components/IconButton.js';
import {
  useAddFavourite,
  useFavourite,
  useRemoveFavourite,
} from '../../hooks/favourites/useFavourites.js';
import { useAppContext } from '../../hooks/useAppContext.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** The star that saves or removes a favourite. It shows the stored state, never a pending one. */
const FavouriteButton = ({ product: { id, tradeName, registrationNo } }) => {
  const { haptics } = useAppContext();
  const { t } = useTranslation();
  const isFavourite = Boolean(useFavourite(id).data);
  const { mutate: addFavourite } = useAddFavourite();
  const { mutate: removeFavourite } = useRemoveFavourite();

  const handlePress = () => {
    haptics.triggerImpact();
    if (isFavourite) removeFavourite(id);
    else addFavourite({ productId: id, tradeName, registrationNo });
  };

  return (
    <IconButton
      icon={Star}
      isFilled={isFavourite}
      label={t(isFavourite ? 'favourites_remove' : 'favourites_add')}
      onPress={handlePress}
      testID='FavouriteButton'
    />
  );
};

export default FavouriteButton;
