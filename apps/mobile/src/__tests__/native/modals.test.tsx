import {QueryClientProvider} from '@tanstack/react-query';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {queryClient} from '@core/api';
import {GoalEditor} from '@features/goals/components/GoalEditor';
import {ConfirmDialog, Sheet} from '@shared/components';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));
// Holds the sheet's animation still.
jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

const goal = {
  id: 'goal',
  label: 'Die less',
  metric: 'deaths',
  comparator: 'lte',
  target: 5,
  windowGames: 5,
  status: 'active',
  isNamed: true,
};
const button = name => screen.getByRole('button', {name});
const pressBack = () =>
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

it("asks the Goal Editor's questions within its one modal", () => {
  const onClose = jest.fn();
  render(
    <QueryClientProvider client={queryClient}>
      <GoalEditor start={goal} onClose={onClose} />
    </QueryClientProvider>,
  );
  fireEvent.press(button('Delete'));
  expect(screen.getByText('Delete this goal?')).toBeTruthy();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  expect(screen.queryByRole('button', {name: 'Save'})).toBeNull();

  pressBack();
  expect(screen.queryByText('Delete this goal?')).toBeNull();
  fireEvent.changeText(screen.getByLabelText('Target'), '4');
  pressBack();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  expect(onClose).not.toHaveBeenCalled();
  fireEvent.press(button('Discard'));
  expect(onClose).toHaveBeenCalled();
}, 120_000);

it('refuses a modal inside another, even a closed one', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  expect(() =>
    render(
      <Sheet visible title="Outer" onClose={jest.fn()}>
        <ConfirmDialog visible={false} />
      </Sheet>,
    ),
  ).toThrow('Modals cannot be nested');
});
