import type { IconName } from '~/atoms/Icon';

export type SetThemeStyle = { color: string; icon: IconName };

export const setThemeStyles = {
  'star-wars': { color: '#5B7CFA', icon: 'rocket-launch' },
  technic: { color: '#FF8A3D', icon: 'cog' },
  architecture: { color: '#C9A96A', icon: 'pillar' },
  city: { color: '#2FA8FF', icon: 'city-variant' },
  creator: { color: '#F5B820', icon: 'shape' },
  'harry-potter': { color: '#C8506B', icon: 'auto-fix' },
  batman: { color: '#8892A8', icon: 'bat' },
  botanicals: { color: '#4CC38A', icon: 'flower-tulip' },
  friends: { color: '#F472B6', icon: 'heart-multiple' },
  ninjago: { color: '#EF4E45', icon: 'ninja' },
  ideas: { color: '#2DD4BF', icon: 'lightbulb-on' },
  original: { color: '#A78BFA', icon: 'pencil-ruler' },
  other: { color: '#7C93B2', icon: 'cube-outline' },
} satisfies Record<string, SetThemeStyle>;

export type SetThemeSlug = keyof typeof setThemeStyles;

export type SetTheme = { slug: SetThemeSlug; name: string };

/** A `slug` that the server added after this release gets the style of `other`. */
export function getSetThemeStyle(slug: string): SetThemeStyle {
  const styles: Partial<Record<string, SetThemeStyle>> = setThemeStyles;
  return styles[slug] ?? setThemeStyles.other;
}
