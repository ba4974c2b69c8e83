import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useFocusEffect } from '@react-navigation/native';
import { MINUTE_MS } from '../../domain/dates.js';
import { useAppContext } from '../useAppContext.js';

const toMinuteIndex = (date) => Math.floor(date.getTime() / MINUTE_MS);

/** Returns the current time, renewed each minute, on screen focus and when the app resumes. */
export const useNow = () => {
  const { clock } = useAppContext();
  const [now, setNow] = useState(() => clock.now());

  useFocusEffect(
    useCallback(() => {
      let timeoutId;
      const readClock = () => {
        const time = clock.now();
        setNow((previous) => (toMinuteIndex(previous) === toMinuteIndex(time) ? previous : time));
        clearTimeout(timeoutId);
        timeoutId = setTimeout(readClock, MINUTE_MS - (time.getTime() % MINUTE_MS));
      };
      readClock();
      const subscription = AppState.addEventListener('change', readClock);
      return () => {
        clearTimeout(timeoutId);
        subscription.remove();
      };
    }, [clock]),
  );

  return now;
};
