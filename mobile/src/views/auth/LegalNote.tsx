import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { type ServerPage, useOpenServerPage } from '~/hooks/useOpenServerPage';

export function LegalNote(): ReactElement {
  const { t } = useTranslation('auth');
  const openServerPage = useOpenServerPage();
  const renderLink = (page: ServerPage): ReactElement => (
    <Link role="link" onPress={() => openServerPage(page)} />
  );

  return (
    <AppText variant="small" weight="regular" color="textMuted" align="center">
      <Trans
        t={t}
        i18nKey="signIn.legal"
        components={{ terms: renderLink('terms'), privacy: renderLink('privacy') }}
      />
    </AppText>
  );
}

const Link = styled.Text`
  text-decoration-line: underline;
`;
