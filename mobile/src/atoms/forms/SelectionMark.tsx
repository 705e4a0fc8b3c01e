import type { ReactElement } from 'react';

import { Icon } from '~/atoms/Icon';

type SelectionMarkProps = { isSelected: boolean };

export function SelectionMark({ isSelected }: SelectionMarkProps): ReactElement {
  return isSelected ? (
    <Icon name="check-circle" color="accent" />
  ) : (
    <Icon name="circle-outline" color="textMuted" />
  );
}
