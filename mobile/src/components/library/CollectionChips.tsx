import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { styled } from 'styled-components/native';

import { Chip, ChipRow } from '~/atoms/Chip';
import { Column, Row } from '~/atoms/Flex';
import { Skeleton } from '~/atoms/Skeleton';
import type { Collection, Visibility } from '~/store/api';
import type { LibraryFilters } from '~/store/library/libraryFiltersSlice';
import { COLLECTION_ICONS } from '~/styles/collectionIcons';
import { radii, spacing } from '~/styles/theme';
import type { LibraryItem } from '~/utils/library/libraryItems';

/** Points kept visible before the selected chip, so that the row still looks scrollable. */
const SCROLL_INSET = 96;
const SKELETON_CHIP_WIDTHS = [60, 120, 90];

type ChipId = LibraryFilters['collectionId'];
type ChipOption = { id: ChipId; name: string; visibility?: Visibility };

type CollectionChipsProps = {
  collections: Collection[];
  items: LibraryItem[];
  selectedId: ChipId;
  onSelect: (collectionId: ChipId) => void;
  onEdit: (collectionId: string) => void;
};

export function CollectionChips({
  collections,
  items,
  selectedId,
  onSelect,
  onEdit,
}: CollectionChipsProps): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const scrollRef = useRef<ScrollView>(null);
  const chipOffsetsRef = useRef(new Map<ChipId, number>());
  const options: ChipOption[] = [
    { id: undefined, name: t('allBuilds') },
    ...collections,
    { id: null, name: t('collection.unsorted') },
  ];

  function scrollToChip(id: ChipId): void {
    const offset = chipOffsetsRef.current.get(id) ?? 0;
    scrollRef.current?.scrollTo({ x: Math.max(0, offset - SCROLL_INSET) });
  }

  useEffect(() => scrollToChip(selectedId), [selectedId]);

  return (
    <ChipRow ref={scrollRef}>
      {options.map(({ id, name, visibility }) => {
        const count = items.filter((item) => id === undefined || item.collectionId === id).length;
        const labelParts = [
          name,
          visibility && t(`collection.${visibility}`),
          t('common:counts.builds', { count }),
        ];
        return (
          <Chip
            key={String(id)}
            aria-label={labelParts.filter(Boolean).join(', ')}
            label={name}
            count={count}
            icon={visibility && COLLECTION_ICONS[visibility]}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
            onLongPress={id ? () => onEdit(id) : undefined}
            onLayout={({ nativeEvent }) => {
              chipOffsetsRef.current.set(id, nativeEvent.layout.x);
              // A new collection is selected before its chip has been laid out.
              if (id === selectedId) {
                scrollToChip(id);
              }
            }}
          />
        );
      })}
    </ChipRow>
  );
}

/** Also reserves the line of totals under the chips. */
export function CollectionChipsSkeleton(): ReactElement {
  return (
    <SkeletonContainer $gap="lg">
      <Row $gap="sm">
        {SKELETON_CHIP_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={36} radius={radii.pill} />
        ))}
      </Row>
      <Skeleton width={150} height={16} />
    </SkeletonContainer>
  );
}

const SkeletonContainer = styled(Column)`
  padding: ${spacing.xs}px ${spacing.screen}px ${spacing.lg}px;
`;
