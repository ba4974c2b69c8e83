import { listRecentProducts } from '../../services/recents/recentViews.js';
import { useUserQuery } from '../queries.js';

/** Queries the summaries of the recently viewed products. */
export const useRecentProducts = () => useUserQuery(['recents'], listRecentProducts);
