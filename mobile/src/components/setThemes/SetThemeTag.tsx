import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Badge } from '~/atoms/Badge';
import { PressableScale } from '~/atoms/PressableScale';
import { getSetThemeStyle, type SetTheme } from '~/styles/setThemes';
import { sizes } from '~/styles/theme';

type SetThemeTagProps = { setTheme: SetTheme; onPress?: () => void };

/** With `onPress`, the badge is centred in a target 44 points high. */
export function SetThemeTag({ setTheme, onPress }: SetThemeTagProps): ReactElement {
  const { t } = useTranslation();
  const { color, icon } = getSetThemeStyle(setTheme.slug);
  const badge = <Badge label={setTheme.name} icon={icon} iconTint={color} />;

  return onPress ? (
    <Target
      role="link"
      aria-label={t('setThemes.tagLabel', { name: setTheme.name })}
      onPress={onPress}>
      {badge}
    </Target>
  ) : (
    badge
  );
}

const Target = styled(PressableScale)`
  flex-direction: row;
  align-items: center;
  min-height: ${sizes.target}px;
`;
