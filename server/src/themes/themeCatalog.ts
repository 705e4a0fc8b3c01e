import { z } from 'zod';

import { themeEnum } from '../shared/database/tables/enums.js';

export type ThemeSlug = (typeof themeEnum.enumValues)[number];

export const THEME_NAMES: Record<ThemeSlug, string> = {
  'star-wars': 'Star Wars',
  technic: 'Technic',
  architecture: 'Architecture',
  city: 'City',
  creator: 'Creator',
  'harry-potter': 'Harry Potter',
  batman: 'Batman',
  botanicals: 'Botanicals',
  friends: 'Friends',
  ninjago: 'Ninjago',
  ideas: 'Ideas',
  original: 'Original',
  other: 'Other',
};

/** For the web pages and, through `npm run generate:api`, the app. */
export const THEME_COLORS: Record<ThemeSlug, string> = {
  'star-wars': '#5B7CFA',
  technic: '#FF8A3D',
  architecture: '#C9A96A',
  city: '#2FA8FF',
  creator: '#F5B820',
  'harry-potter': '#C8506B',
  batman: '#8892A8',
  botanicals: '#4CC38A',
  friends: '#F472B6',
  ninjago: '#EF4E45',
  ideas: '#2DD4BF',
  original: '#A78BFA',
  other: '#7C93B2',
};

export const themeSlugSchema = z
  .enum(themeEnum.enumValues)
  .meta({ id: 'ThemeSlug', 'x-colors': THEME_COLORS });
