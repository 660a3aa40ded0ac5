import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {NavigationContainer} from '@react-navigation/native';
import {queryClient} from '@core/api';
import {Walkthrough} from '@features/review/components/walkthrough/Walkthrough';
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
    causes: [],
    recaps: [],
    pictures: null,
    winProbability: [0.5, 0.7, 0.2].map((p, minute) => ({
      timeSec: minute * 60,
      p,
    })),
  };
  render(
    <NavigationContainer>
      <Walkthrough review={review} />
    </NavigationContainer>,
  );

  const readings = ['increment', 'increment', 'increment', 'decrement'].map(
    actionName => {
      fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
        nativeEvent: {actionName},
      });
      return screen.getByRole('slider').props['aria-valuetext'];
    },
  );
  expect(readings).toEqual([
    '70% at 1:00',
    '20% at 2:00',
    '20% at 2:00',
    '70% at 1:00',
  ]);
});
