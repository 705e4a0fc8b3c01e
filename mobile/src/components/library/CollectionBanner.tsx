import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { cardSurface } from '~/atoms/Card';
import { Fill, Row } from '~/atoms/Flex';
import { IconButton } from '~/atoms/IconButton';
import { BuildThumbnail } from '~/components/builds/BuildThumbnail';
import type { Collection } from '~/store/api';
import { spacing } from '~/styles/theme';

type CollectionBannerProps = { collection: Collection };

/** Heads the builds of the selected collection, and leads to its editor and its public page. */
export function CollectionBanner({ collection }: CollectionBannerProps): ReactElement {
  const { t } = useTranslation('library', { keyPrefix: 'collection' });
  const navigation = useNavigation();
  const { id: collectionId, name, visibility } = collection;
  const [cover] = collection.covers;

  return (
    <Container>
      <Cover themeSlug={cover?.theme ?? 'other'} url={cover?.smallThumbnailUrl ?? null} />
      <Fill>
        <AppText role="heading" weight="semibold" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t(`audiences.${visibility}`)}
        </AppText>
      </Fill>
      {visibility === 'public' && (
        <IconButton
          variant="plain"
          icon="open-in-new"
          label={t('openPage')}
          onPress={() => navigation.navigate('Collection', { collectionId })}
        />
      )}
      <IconButton
        variant="plain"
        icon="pencil-outline"
        label={t('editTitle')}
        onPress={() => navigation.navigate('CollectionEditor', { collectionId })}
      />
    </Container>
  );
}

const Container = styled(Row)`
  ${cardSurface}
  margin: ${spacing.xs}px ${spacing.screen}px 0;
  padding: ${spacing.sm}px ${spacing.xs}px ${spacing.sm}px ${spacing.sm}px;
`;

const Cover = styled(BuildThumbnail)`
  width: 56px;
  height: 56px;
  margin-right: ${spacing.md}px;
  border-radius: ${spacing.md}px;
`;
