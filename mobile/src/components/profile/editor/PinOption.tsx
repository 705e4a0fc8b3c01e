import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Fill } from '~/atoms/Flex';
import { PressableScale } from '~/atoms/PressableScale';
import { SelectionMark } from '~/atoms/forms/SelectionMark';
import { BuildThumbnail } from '~/components/builds/BuildThumbnail';
import { useSetThemes } from '~/hooks/useSetThemes';
import type { LibraryBuild } from '~/store/library/libraryBuild';
import { radii, spacing } from '~/styles/theme';

type PinOptionProps = {
  build: LibraryBuild;
  /** The build's index among the pins, or -1. */
  pinIndex: number;
  isAtLimit: boolean;
  onPress: () => void;
};

export function PinOption({ build, pinIndex, isAtLimit, onPress }: PinOptionProps): ReactElement {
  const { t } = useTranslation('build');
  const { getSetTheme } = useSetThemes();
  const isPinned = pinIndex >= 0;

  return (
    <Container
      role="checkbox"
      aria-label={build.title}
      aria-checked={isPinned}
      disabled={isAtLimit && !isPinned}
      onPress={onPress}>
      <Thumbnail themeSlug={build.theme} url={build.smallThumbnailUrl} />
      <Fill>
        <AppText variant="label" numberOfLines={2}>
          {build.title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {build.hidden ? t('status.hidden') : getSetTheme(build.theme).name}
        </AppText>
      </Fill>
      {isPinned ? (
        <OrderMark>
          <AppText variant="small" weight="semibold" color="onAccent" allowFontScaling={false}>
            {pinIndex + 1}
          </AppText>
        </OrderMark>
      ) : (
        <SelectionMark isSelected={false} />
      )}
    </Container>
  );
}

const Container = styled(PressableScale)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  padding: ${spacing.sm}px 14px ${spacing.sm}px ${spacing.sm}px;
`;

const Thumbnail = styled(BuildThumbnail)`
  width: 56px;
  height: 56px;
  border-radius: ${radii.input}px;
`;

const OrderMark = styled.View`
  align-items: center;
  justify-content: center;
  width: 22px;
  height: 22px;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme }) => theme.colors.accent};
`;
