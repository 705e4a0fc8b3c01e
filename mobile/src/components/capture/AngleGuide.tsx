import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '~/atoms/AppText';
import { Fill, Row } from '~/atoms/Flex';
import { OrbitIllustration } from '~/components/states/OrbitIllustration';
import type { Angle } from '~/store/api';

type AngleGuideProps = { angle: Angle };

/** Where to stand for the photo of `angle`. */
export function AngleGuide({ angle }: AngleGuideProps): ReactElement {
  const { t } = useTranslation('capture');

  return (
    <Row $gap="md">
      <OrbitIllustration angle={angle} width={80} />
      <Fill>
        <AppText aria-live="polite" variant="caption" color="textMuted">
          <AppText
            variant="caption"
            weight="medium">{`${t(`guide.${angle}.instruction`)} `}</AppText>
          {t(`guide.${angle}.reason`)}
        </AppText>
      </Fill>
    </Row>
  );
}
