import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { cardSurface } from '~/atoms/Card';
import { Fill } from '~/atoms/Flex';
import { Divider } from '~/atoms/lists/ListGroup';
import { PinOption } from '~/components/profile/editor/PinOption';
import type { LibraryBuild } from '~/store/library/libraryBuild';

type PinListProps = {
  builds: readonly LibraryBuild[];
  pinnedIds: readonly string[];
  /** Maximum length of `pinnedIds`. */
  limit: number;
  onChange: (pinnedIds: string[]) => void;
};

/** Lists the builds that were pinned at mount first, so that a toggle does not move its row. */
export function PinList({ builds, pinnedIds, limit, onChange }: PinListProps): ReactElement {
  const [initialPinnedIds] = useState(pinnedIds);
  const orderedBuilds = [
    ...initialPinnedIds.flatMap((pinnedId) => builds.filter(({ id }) => id === pinnedId)),
    ...builds.filter(({ id }) => !initialPinnedIds.includes(id)),
  ];

  function togglePin(buildId: string): void {
    const otherIds = pinnedIds.filter((id) => id !== buildId);
    onChange(pinnedIds.includes(buildId) ? otherIds : [...otherIds, buildId]);
  }

  return (
    <Container>
      <BottomSheetFlatList
        data={orderedBuilds}
        keyExtractor={({ id }) => id}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: build }) => (
          <PinOption
            build={build}
            pinIndex={pinnedIds.indexOf(build.id)}
            isAtLimit={pinnedIds.length >= limit}
            onPress={() => togglePin(build.id)}
          />
        )}
      />
    </Container>
  );
}

const Container = styled(Fill)`
  ${cardSurface}
`;
