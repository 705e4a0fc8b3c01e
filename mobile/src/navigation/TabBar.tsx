import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled, useTheme } from 'styled-components/native';

import { AppText, MAX_COMPACT_FONT_SCALE } from '~/atoms/AppText';
import { Icon } from '~/atoms/Icon';
import { PressableScale } from '~/atoms/PressableScale';
import type { TabParamList } from '~/navigation/routes';
import { spacing } from '~/styles/theme';

const TABS = {
  Explore: { labelKey: 'tabs.explore', icon: 'compass-outline', selectedIcon: 'compass' },
  Search: { labelKey: 'tabs.search', icon: 'magnify', selectedIcon: 'magnify' },
  Capture: { labelKey: 'tabs.capture', icon: 'cube-scan', selectedIcon: 'cube-scan' },
  MyBuilds: { labelKey: 'tabs.myBuilds', icon: 'view-grid-outline', selectedIcon: 'view-grid' },
  OwnProfile: {
    labelKey: 'tabs.profile',
    icon: 'account-circle-outline',
    selectedIcon: 'account-circle',
  },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  function selectTab({ key, name }: { key: string; name: string }, isSelected: boolean): void {
    // `useScrollToTop` listens for this event on the selected tab.
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(name);
    }
  }

  return (
    <Container role="tablist" style={{ paddingBottom: Math.max(insets.bottom, spacing.sm) }}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as keyof TabParamList}
          isSelected={index === state.index}
          onPress={() => selectTab(route, index === state.index)}
        />
      ))}
    </Container>
  );
}

type TabButtonProps = { name: keyof TabParamList; isSelected: boolean; onPress: () => void };

function TabButton({ name, isSelected, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { labelKey, icon, selectedIcon } = TABS[name];
  const color = isSelected ? 'accent' : 'textMuted';

  return (
    <TabPressable role="tab" aria-label={t(labelKey)} aria-selected={isSelected} onPress={onPress}>
      <IconFrame>
        {name === 'Capture' ? (
          <CapturePill colors={theme.gradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }}>
            <Icon name={icon} size={24} tint={theme.palette.ink} />
          </CapturePill>
        ) : (
          <Icon name={isSelected ? selectedIcon : icon} size={25} color={color} />
        )}
      </IconFrame>
      <Label
        variant="small"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {t(labelKey)}
      </Label>
    </TabPressable>
  );
}

const Container = styled.View`
  flex-direction: row;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const TabPressable = styled(PressableScale)`
  flex: 1;
  align-items: center;
  gap: 3px;
  padding-top: ${spacing.sm}px;
`;

const IconFrame = styled.View`
  height: 32px;
  justify-content: center;
`;

const CapturePill = styled(LinearGradient)`
  width: 52px;
  height: 32px;
  align-items: center;
  justify-content: center;
  border-radius: 12px;
`;

const Label = styled(AppText)`
  font-size: 11px;
`;
