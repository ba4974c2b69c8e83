import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useFocusEffect } from '@react-navigation/native';

/**
 * Holds the search text of a tab's first screen, as `useState` does. Android's back button clears
 * the text instead of leaving the app.
 */
export const useSearchText = () => {
  const [text, setText] = useState('');
  const hasText = text !== '';

  useFocusEffect(
    useCallback(() => {
      if (!hasText || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setText('');
        return true;
      });
      return () => subscription.remove();
    }, [hasText]),
  );

  return [text, setText];
};
