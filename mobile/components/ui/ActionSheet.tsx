import { useState, type ReactNode } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export type SheetAction = Omit<ListRowProps, 'accessory'> & { onPress: () => void };

interface ActionSheetProps extends SheetProps {
  actions: SheetAction[];
}

/** A menu in a sheet, which closes when an action is chosen. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <ActionRows actions={actions} onClose={sheetProps.onClose} />
    </Sheet>
  );
}

function ActionRows({
  actions,
  onClose,
}: Pick<ActionSheetProps, 'actions' | 'onClose'>): ReactNode {
  const [hasChosen, setHasChosen] = useState(false);

  function chooseAction(action: SheetAction): void {
    // The rows receive taps until the closing animation ends.
    if (hasChosen) return;
    setHasChosen(true);
    onClose();
    action.onPress();
  }

  return actions.map((action) => (
    <ListRow key={action.title} {...action} accessory={null} onPress={() => chooseAction(action)} />
  ));
}
