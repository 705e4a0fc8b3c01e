// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export const profileColors = {
  violet: '#8B7BFF',
  blue: '#2FA8FF',
  teal: '#2DD4BF',
  green: '#4CC38A',
  yellow: '#F5B820',
  orange: '#FF8A3D',
  red: '#EF4E45',
  pink: '#F472B6',
} as const;

export const setThemeColors = {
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
} as const;
