import {ApiError, send} from '@core/api';

/** Asks the coach, and reports the answer so far as it grows. On a phone it is Expo's `fetch` that streams. */
export async function streamAnswer(
  path: string,
  text: string,
  onAnswer: (soFar: string) => void,
): Promise<void> {
  const reader = (await send('POST', path, {text})).body?.getReader();
  const decoder = new TextDecoder();
  let soFar = '';
  while (reader) {
    const {done, value} = await reader.read().catch((cause: Error) => {
      throw new ApiError(0, 'unreachable', cause.message);
    });
    if (done) {
      return;
    }
    soFar += decoder.decode(value, {stream: true});
    onAnswer(soFar);
  }
}
