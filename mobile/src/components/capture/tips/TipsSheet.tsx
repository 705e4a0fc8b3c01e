import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { Column, Fill, Row } from '~/atoms/Flex';
import { TipArtwork, type TipName } from '~/components/capture/tips/TipArtwork';
import { Sheet } from '~/components/overlays/Sheet';
import { radii } from '~/styles/theme';

const TIP_NAMES: TipName[] = ['table', 'corners', 'height', 'frame'];
const ARTWORK_STYLE = { aspectRatio: 1.6, borderRadius: radii.card };

type TipsSheetProps = { onFinish: () => void; onClose: () => void };

export function TipsSheet({ onFinish, onClose }: TipsSheetProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const [tipName, setTipName] = useState<TipName>('table');
  const position = TIP_NAMES.indexOf(tipName) + 1;
  const nextTipName = TIP_NAMES[position];

  return (
    <Sheet isOpen title={t('tips.title')} onClose={onClose}>
      <TipArtwork tipName={tipName} style={ARTWORK_STYLE} />
      <Caption aria-live="polite" $gap="xs">
        <AppText role="heading" variant="subheading" align="center">
          {t(`tips.${tipName}.title`)}
        </AppText>
        <AppText variant="label" weight="regular" color="textMuted" align="center">
          {t(`tips.${tipName}.message`)}
        </AppText>
      </Caption>
      <Dots
        accessible
        role="img"
        aria-label={t('tips.position', { position, total: TIP_NAMES.length })}
        $gap="sm">
        {TIP_NAMES.map((name) => (
          <Dot key={name} $isCurrent={name === tipName} />
        ))}
      </Dots>
      <Row $gap="sm">
        {nextTipName && (
          <Fill>
            <Button variant="neutral" label={t('tips.skip')} onPress={onFinish} />
          </Fill>
        )}
        <Fill>
          <Button
            label={nextTipName ? t('common:actions.next') : t('tips.finish')}
            onPress={nextTipName ? () => setTipName(nextTipName) : onFinish}
          />
        </Fill>
      </Row>
    </Sheet>
  );
}

/** As high as a title and two lines, so that the sheet keeps its height from tip to tip. */
const Caption = styled(Column)`
  min-height: 66px;
`;

const Dots = styled(Row)`
  justify-content: center;
`;

const Dot = styled.View<{ $isCurrent: boolean }>`
  width: ${({ $isCurrent }) => ($isCurrent ? 20 : 6)}px;
  height: 6px;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme, $isCurrent }) => theme.colors[$isCurrent ? 'accent' : 'track']};
`;
