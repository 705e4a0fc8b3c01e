import type { ReactElement } from 'react';

import { SelectionMark } from '~/atoms/forms/SelectionMark';
import { ListGroup } from '~/atoms/lists/ListGroup';
import { ListRow, type ListRowProps } from '~/atoms/lists/ListRow';
import { Sheet, type SheetProps } from '~/components/overlays/Sheet';

export type SheetAction = Pick<
  ListRowProps,
  'label' | 'description' | 'icon' | 'value' | 'isDestructive' | 'isDisabled' | 'onPress'
> & {
  /** When defined, the row is a radio option. */
  isSelected?: boolean;
};

type ActionSheetProps = SheetProps & { actions: readonly SheetAction[] };

/** A menu or single-choice picker. `onClose` runs before the action, which may open another sheet. */
export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {actions.map(({ isSelected, onPress, ...rowProps }, index) => (
          <ListRow
            key={index}
            {...rowProps}
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-checked={isSelected}
            accessory={isSelected === undefined ? null : <SelectionMark isSelected={isSelected} />}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
      {children}
    </Sheet>
  );
}
