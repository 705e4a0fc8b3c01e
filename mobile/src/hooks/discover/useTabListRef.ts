import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef } from 'react';

/** The ref of a list that scrolls to the top when its selected tab is pressed again. */
export function useTabListRef<Item>(): RefObject<FlashListRef<Item> | null> {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  return listRef;
}
