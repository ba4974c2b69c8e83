import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import Spinner from '../../components/Spinner.js';
import { useIsLogbookMutating } from '../../hooks/logbook/logbookQueries.js';

/**
 * Shows `children` only while no logbook write is running and every one of `queries` is fresh or has
 * failed. Otherwise the last shown children stay mounted but hidden, so they keep their scroll
 * position and do not re-render. Whatever shows a stored interval must be inside one.
 */
const FreshDataBoundary = ({ queries, children }) => {
  const isFocused = useIsFocused();
  const isMutating = useIsLogbookMutating();
  const staleQueries = queries.filter((query) => query.isStale && !query.isError);
  const isHidden = isMutating || staleQueries.length > 0;
  const [freshChildren, setFreshChildren] = useState(null);
  if (!isHidden && freshChildren !== children) setFreshChildren(children);

  useEffect(() => {
    if (!isFocused) return;
    for (const query of staleQueries) query.refetch({ cancelRefetch: false });
  });

  return (
    <View style={styles.fill}>
      <View
        aria-hidden={isHidden}
        collapsable={false}
        style={[styles.fill, isHidden && styles.hidden]}
      >
        {freshChildren}
      </View>
      {isHidden && <Spinner style={StyleSheet.absoluteFill} />}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});

export default FreshDataBoundary;
