import { useEffect } from 'react';
import { recordRecentView } from '../../services/recents/recentViews.js';
import { useUserMutation } from '../queries.js';

/** Adds `productId` to the recently viewed products. A failure does not interrupt reading. */
export const useRecordRecentView = (productId) => {
  const { mutate } = useUserMutation(recordRecentView, {
    invalidates: ['recents'],
    meta: { isErrorHandled: true },
  });
  useEffect(() => {
    // The timer lets the product paint first. It is not cleared, so a brief view counts too.
    if (productId) setTimeout(() => mutate(productId), 0);
  }, [mutate, productId]);
};
