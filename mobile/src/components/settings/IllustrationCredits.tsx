import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Fill, Row } from '~/atoms/Flex';
import { Field } from '~/atoms/forms/Field';
import { ListGroup } from '~/atoms/lists/ListGroup';
import { illustrations } from '~/styles/illustrations';
import { spacing } from '~/styles/theme';

const CREDITS = [
  { source: illustrations.smallCottage, title: 'Small Cottage', author: 'Stefan Frenz [smf]' },
  { source: illustrations.raceKart, title: 'Race Kart', author: 'Philippe Hurbain [Philo]' },
  {
    source: illustrations.cherryBonsai,
    title: 'Cherry Blossom Bonsai',
    author: 'Orion Pobursky [OrionP]',
  },
];

export function IllustrationCredits(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'about' });

  return (
    <Field label={t('creditsTitle')} hint={t('creditsNote')}>
      <ListGroup>
        {CREDITS.map(({ source, title, author }) => (
          <Credit key={title} accessible $gap="md">
            <Thumbnail aria-hidden source={source} contentFit="contain" />
            <Fill>
              <AppText>{title}</AppText>
              <AppText variant="caption" color="textMuted">
                {t('credit', { author })}
              </AppText>
            </Fill>
          </Credit>
        ))}
      </ListGroup>
    </Field>
  );
}

const Credit = styled(Row)`
  padding: ${spacing.sm}px 14px;
`;

const Thumbnail = styled(Image)`
  width: 48px;
  height: 48px;
`;
