import { z } from 'zod';

import { themeEnum } from '../shared/database/tables/enums.js';

export const themeSlugSchema = z.enum(themeEnum.enumValues).meta({ id: 'ThemeSlug' });

export type ThemeSlug = z.infer<typeof themeSlugSchema>;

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
