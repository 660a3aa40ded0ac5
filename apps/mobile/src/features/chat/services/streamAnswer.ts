import {ErrorReply} from '@gma/contract';
import {ApiError} from '@core/api';
import {API_URL} from '@core/config';
import {checkConnection} from '@core/connectivity';
import {currentToken} from '@core/session';

const TIMEOUT_MS = 120_000;

/**
 * Asks the coach, and reports the answer so far as it grows. React Native's `fetch` gives
 * a body only once it is whole, so this goes through `XMLHttpRequest`.
 */
export function streamAnswer(
  path: string,
  text: string,
  onAnswer: (soFar: string) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open('POST', API_URL + path);
    xhr.timeout = TIMEOUT_MS;
    xhr.setRequestHeader('Authorization', `Bearer ${currentToken()}`);
    xhr.setRequestHeader('Content-Type', 'application/json');
    xhr.addEventListener(
      'progress',
      () => xhr.status === 200 && onAnswer(xhr.responseText),
    );
    xhr.onload = () =>
      xhr.status === 200 ? resolve() : reject(refusalIn(xhr));
    xhr.onerror = xhr.ontimeout = () => {
      void checkConnection();
      reject(new ApiError(0, 'unreachable', 'The answer did not arrive'));
    };
    xhr.send(JSON.stringify({text}));
  });
}

function refusalIn({status, responseText}: XMLHttpRequest): ApiError {
  try {
    const {code, message} = ErrorReply.parse(JSON.parse(responseText)).error;
    return new ApiError(status, code, message);
  } catch {
    return new ApiError(status, 'unknown', `HTTP ${status}`);
  }
}
