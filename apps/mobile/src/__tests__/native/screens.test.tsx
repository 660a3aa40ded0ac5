import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
} from '@testing-library/react-native';
import {queryClient} from '@core/api';
import {ChartCard} from '@features/review/components/ChartCard';
import {useChartCursor} from '@features/review/hooks/useChartCursor';
import {App} from '../../App';

afterEach(() => queryClient.clear());

it('starts a phone with an empty keystore on Welcome', async () => {
  render(<App />);
  await act(async () => {});
  expect(
    await screen.findByRole('button', {name: 'Sign in with game account'}),
  ).toBeTruthy();
}, 120_000);

it('lets a screen reader step through the chart by the minute', () => {
  const review = {
    durationSec: 120,
    turningPoint: null,
    mistakes: [],
    strengths: [],
    winProbability: [0.5, 0.7, 0.2].map((p, minute) => ({
      timeSec: minute * 60,
      p,
    })),
  };
  const {result} = renderHook(() => useChartCursor(review, jest.fn()));
  render(<ChartCard review={review} cursor={result.current} />);

  const readings = ['increment', 'increment', 'increment', 'decrement'].map(
    actionName => {
      fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
        nativeEvent: {actionName},
      });
      return screen.getByText(/% at /).props.children;
    },
  );
  expect(readings).toEqual([
    '70% at 1:00',
    '20% at 2:00',
    '20% at 2:00',
    '70% at 1:00',
  ]);
});
