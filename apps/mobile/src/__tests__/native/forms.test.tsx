import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
} from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  Text,
} from 'react-native';
import {useGoalForm} from '@features/goals/hooks/useGoalForm';
import {Sheet} from '@shared/components';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));
// Holds the sheet's animation still.
jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

it("lifts a sheet over Android's keyboard, for which the window does not shrink", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(
    <Sheet visible title="Goal" onClose={jest.fn()}>
      <Text>Field</Text>
    </Sheet>,
  );
  const stage = () => screen.UNSAFE_getByType(KeyboardAvoidingView).children[0];
  await act(async () => {
    fireEvent(stage(), 'layout', {
      persist() {},
      nativeEvent: {layout: {x: 0, y: 0, width: 390, height: 800}},
    });
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: {screenX: 0, screenY: 500, width: 390, height: 300},
    });
  });
  expect(stage().children[0]).toHaveStyle({paddingBottom: 300});
}, 120_000);

it('does not carry a target over to another metric', () => {
  const {result} = renderHook(() => useGoalForm(undefined));
  act(() => result.current.change({target: '5'}));
  act(() => result.current.chooseMetric('gpm'));
  expect(result.current.values).toMatchObject({comparator: 'gte', target: ''});
});

it("shows every field's error at once, with a habit's own limits", () => {
  const {result} = renderHook(() =>
    useGoalForm({
      metric: 'custom',
      comparator: 'lte',
      target: 500,
      windowGames: 3,
      habitKind: 'low_involvement',
      habitRange: {lowest: 0, highest: 100},
    }),
  );
  act(() => result.current.change({label: 'x'.repeat(81)}));
  act(() => void result.current.submit());
  expect(result.current.errors).toEqual({
    target: 'No game could fail this. Enter less than 100.',
    windowGames: expect.stringContaining('from 5 to 20'),
    label: expect.stringContaining('at most 80'),
  });
});
