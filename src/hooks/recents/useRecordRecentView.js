import { useEffect } from 'react';
import { useQueryClient } from '@tanstack/react-query';
import noop from 'lodash-es/noop.js';
import { recordRecentView } from '../../services/recents/recentViews.js';
import { invalidateUserQueries } from '../queries.js';
import { useAppContext } from '../useAppContext.js';

/**
 * Adds `productId` to the recently viewed products. A failure does not interrupt reading. It is not
 * a `useUserMutation`, whose state changes would re-render the product.
 */
export const useRecordRecentView = (productId) => {
  const context = useAppContext();
  const queryClient = useQueryClient();
  useEffect(() => {
    const recordView = async () => {
      await recordRecentView(context, productId);
      await invalidateUserQueries(queryClient, ['recents']);
    };
    // The timer lets the product paint first. It is not cleared, so a brief view counts too.
    if (productId) setTimeout(() => recordView().catch(noop), 0);
  }, [context, queryClient, productId]);
};
