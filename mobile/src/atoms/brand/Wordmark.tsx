import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '~/atoms/AppText';
import { Row } from '~/atoms/Flex';
import { Logo } from '~/atoms/brand/Logo';

type WordmarkProps = { fontSize?: number };

/** The logo followed by the app's name. */
export function Wordmark({ fontSize = 28 }: WordmarkProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Row $gap="sm">
      <Logo size={fontSize * 1.65} />
      <AppText
        variant="display"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}>
        {t('appName')}
      </AppText>
    </Row>
  );
}
