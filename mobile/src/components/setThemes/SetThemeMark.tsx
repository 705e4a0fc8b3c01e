import type { ReactElement } from 'react';

import { Badge } from '~/atoms/Badge';
import { useSetThemes } from '~/hooks/useSetThemes';
import { getSetThemeStyle, type SetThemeSlug } from '~/styles/setThemes';

type SetThemeMarkProps = { slug: SetThemeSlug };

/** A set theme's icon alone, where its tag does not fit. */
export function SetThemeMark({ slug }: SetThemeMarkProps): ReactElement {
  const { name } = useSetThemes().getSetTheme(slug);
  const { icon, color } = getSetThemeStyle(slug);

  return <Badge isIconOnly label={name} icon={icon} iconTint={color} />;
}
