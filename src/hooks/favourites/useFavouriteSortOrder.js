import { useMutation } from '@tanstack/react-query';
import { useAppContext } from '../useAppContext.js';

const SETTINGS_KEY = 'favouriteSortOrder';

/** Returns `[sortOrder, setSortOrder]` for the favourites list. The choice survives a relaunch. */
export const useFavouriteSortOrder = () => {
  const { settings } = useAppContext();
  const { mutate, variables } = useMutation({
    mutationFn: (sortOrder) => settings.set(SETTINGS_KEY, sortOrder),
  });
  return [variables ?? settings.get(SETTINGS_KEY) ?? 'date', mutate];
};
