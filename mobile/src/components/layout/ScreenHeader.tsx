import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { AppText, MAX_COMPACT_FONT_SCALE } from '~/atoms/AppText';
import { Row } from '~/atoms/Flex';
import { IconButton } from '~/atoms/IconButton';
import { sizes, spacing } from '~/styles/theme';

const BACK_ICONS = { back: 'chevron-left', close: 'close' } as const;

type ScreenHeaderProps = {
  title?: string;
  onBack?: () => void;
  backKind?: keyof typeof BACK_ICONS;
  actions?: ReactNode;
  /** Floats over the content, below the status bar. Use it in a Screen without the `top` edge. */
  isOverlay?: boolean;
};

export function ScreenHeader({
  title,
  onBack,
  backKind = 'back',
  actions,
  isOverlay = false,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // The leading side grows to the width of `actions`, which centres a title that leaves space.
  const [actionsWidth, setActionsWidth] = useState<number>(sizes.target);

  return (
    <Container
      $gap="sm"
      style={isOverlay && { position: 'absolute', top: insets.top, left: 0, right: 0 }}>
      <Side style={{ flexGrow: 1, maxWidth: actionsWidth }}>
        {onBack && (
          <IconButton
            icon={BACK_ICONS[backKind]}
            label={t(`actions.${backKind}`)}
            variant={isOverlay ? 'overlay' : 'raised'}
            onPress={onBack}
          />
        )}
      </Side>
      {title !== undefined && (
        <Title
          role="heading"
          variant="subheading"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {title}
        </Title>
      )}
      <Side $gap="sm" onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}>
        {actions}
      </Side>
    </Container>
  );
}

const Container = styled(Row)`
  z-index: 1;
  justify-content: space-between;
  min-height: ${sizes.header}px;
  padding: ${spacing.sm}px ${spacing.screen}px;
  pointer-events: box-none;
`;

const Side = styled(Row)`
  min-width: ${sizes.target}px;
`;

const Title = styled(AppText)`
  flex-shrink: 1;
`;
