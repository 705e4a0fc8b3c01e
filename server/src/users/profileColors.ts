import type { UserRow } from '../shared/database/tables/users.js';

/** For the web pages and, through `npm run generate:api`, the app. */
export const PROFILE_COLORS: Record<UserRow['profileColor'], string> = {
  violet: '#8B7BFF',
  blue: '#2FA8FF',
  teal: '#2DD4BF',
  green: '#4CC38A',
  yellow: '#F5B820',
  orange: '#FF8A3D',
  red: '#EF4E45',
  pink: '#F472B6',
};
