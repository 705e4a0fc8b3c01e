import type { IconName } from '~/atoms/Icon';
import { setThemeColors } from '~/store/api/generated/colors';

export type SetThemeStyle = { color: string; icon: IconName };

const setThemeIcons: Record<SetThemeSlug, IconName> = {
  'star-wars': 'rocket-launch',
  technic: 'cog',
  architecture: 'pillar',
  city: 'city-variant',
  creator: 'shape',
  'harry-potter': 'auto-fix',
  batman: 'bat',
  botanicals: 'flower-tulip',
  friends: 'heart-multiple',
  ninjago: 'ninja',
  ideas: 'lightbulb-on',
  original: 'pencil-ruler',
  other: 'cube-outline',
};

export type SetThemeSlug = keyof typeof setThemeColors;

export type SetTheme = { slug: SetThemeSlug; name: string };

/** A `slug` that the server added after this release gets the style of `other`. */
export function getSetThemeStyle(slug: string): SetThemeStyle {
  const knownSlug = slug in setThemeColors ? (slug as SetThemeSlug) : 'other';
  return { color: setThemeColors[knownSlug], icon: setThemeIcons[knownSlug] };
}
