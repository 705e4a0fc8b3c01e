import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Column, Row } from '~/atoms/Flex';
import { ListGroup } from '~/atoms/lists/ListGroup';
import { ListRow } from '~/atoms/lists/ListRow';
import { SetNumberBadge } from '~/components/buildDetail/SetNumberBadge';
import type { BuildViewProps } from '~/hooks/build/useBuildDetail';
import { useCommunityNavigation } from '~/hooks/discover/useCommunityNavigation';
import { useIsOnline } from '~/hooks/useIsOnline';

/** The description, set number and collection. Others are sent only a public collection. */
export function BuildAboutSection({ build, detail }: BuildViewProps): ReactElement {
  const { t } = useTranslation(['build', 'library']);
  const { openCollection } = useCommunityNavigation();
  const isOnline = useIsOnline();
  const { description, setNumber, collection, isOwn } = build;

  return (
    <>
      {(description !== null || setNumber !== null) && (
        <Column $gap="xs">
          <HeadingRow $gap="sm">
            <AppText role="heading" variant="subheading">
              {t('details.about')}
            </AppText>
            {setNumber !== null && <SetNumberBadge setNumber={setNumber} />}
          </HeadingRow>
          {description !== null && (
            <AppText selectable color="textMuted">
              {description}
            </AppText>
          )}
        </Column>
      )}
      {(isOwn || collection) && (
        <ListGroup>
          <ListRow
            icon="folder-outline"
            description={t('details.collection')}
            label={collection?.name ?? t('library:collection.unsorted')}
            isDisabled={isOwn && !isOnline}
            onPress={() =>
              collection && !isOwn ? openCollection(collection.id) : detail.openSheet('move')
            }
          />
        </ListGroup>
      )}
    </>
  );
}

const HeadingRow = styled(Row)`
  flex-wrap: wrap;
  justify-content: space-between;
`;
