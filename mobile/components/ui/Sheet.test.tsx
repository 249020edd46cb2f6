import { fireEvent, render, screen } from '@testing-library/react-native';

import { ActionSheet } from './ActionSheet';
import { Sheet } from './Sheet';

it('does not call onClose when isOpen closes the sheet', () => {
  const onClose = jest.fn();
  render(<Sheet title="Options" isOpen onClose={onClose} />);

  screen.rerender(<Sheet title="Options" isOpen={false} onClose={onClose} />);

  expect(onClose).not.toHaveBeenCalled();
});

it('runs an action once when it is pressed twice before the sheet has closed', () => {
  const onPress = jest.fn();
  render(
    <ActionSheet
      title="Options"
      actions={[{ title: 'Report', onPress }]}
      isOpen
      onClose={jest.fn()}
    />,
  );

  fireEvent.press(screen.getByText('Report'));
  fireEvent.press(screen.getByText('Report'));

  expect(onPress).toHaveBeenCalledTimes(1);
});
