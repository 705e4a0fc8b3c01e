import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

/** Longer than any stack transition. */
const TRANSITION_TIMEOUT_MS = 700;

/** True while the screen is focused, and until the transition that covers it has ended. */
export function useIsScreenVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useFocusEffect(
    useCallback(() => {
      clearTimeout(timeoutRef.current);
      setIsVisible(true);
      return () => {
        timeoutRef.current = setTimeout(() => setIsVisible(false), TRANSITION_TIMEOUT_MS);
      };
    }, [])
  );
  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  return isVisible;
}
