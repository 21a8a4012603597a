import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import { useBottomInset } from './bottomInset';

type ListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

// FlashList anchors the first visible row by default, which hides rows inserted at the top.
const SCROLL_ANCHORING = { disabled: true };

export function List<Item>({ contentContainerStyle, ...props }: ListProps<Item>): ReactElement {
  const paddingBottom = useBottomInset();
  return (
    <FlashList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={[{ paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}
