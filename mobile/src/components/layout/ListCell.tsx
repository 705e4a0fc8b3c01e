import { useFlashListContext } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

type ListCellProps = ViewProps & { ref?: Ref<View>; index: number };

/**
 * FlashList's cell container. A layout event can arrive after `data` has shrunk, and FlashList's
 * `onLayout` then throws for the stale `index`: https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({ index, onLayout, ...viewProps }: ListCellProps): ReactElement {
  const listContext = useFlashListContext();

  function handleLayout(event: LayoutChangeEvent): void {
    if (listContext?.getRef()?.getLayout(index)) {
      onLayout?.(event);
    }
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}
