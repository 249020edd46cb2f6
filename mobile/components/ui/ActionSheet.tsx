import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export type SheetAction = Omit<ListRowProps, 'accessory'> & { onPress: () => void };

/** A menu in a sheet, which closes when an action is chosen. */
export function ActionSheet({
  actions,
  ...sheetProps
}: SheetProps & { actions: SheetAction[] }): ReactNode {
  return (
    <Sheet {...sheetProps}>
      {actions.map((action) => (
        <ListRow
          key={action.title}
          {...action}
          accessory={null}
          onPress={() => {
            sheetProps.onClose();
            action.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
