import {ErrorReply} from '@gma/contract';
import type {ZodType} from 'zod';
import {API_URL} from '../config';
import {checkConnection, expectReply, noteReply} from '../connectivity';
import {withTimeout} from '../connectivity/withTimeout';
import {currentToken, endSession} from '../session';
import {ApiError} from '../query/ApiError';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

const TIMEOUT_MS = 20_000;
const planListeners = new Set<(reason: string) => void>();

/** Hears of each refusal on quota or plan, with the backend's reason. */
export function onPlanRefusal(listener: (reason: string) => void): () => void {
  planListeners.add(listener);
  return () => planListeners.delete(listener);
}

/** Calls the backend and returns the successful response unread: for an empty or streamed reply. */
export function send(
  method: Method,
  path: string,
  body?: unknown,
  token = currentToken(),
): Promise<Response> {
  return withTimeout(TIMEOUT_MS, signal =>
    call(method, path, body, token, signal),
  );
}

/** Calls the backend and checks its reply against the contract. */
export async function request<Reply>(
  schema: ZodType<Reply>,
  method: Method,
  path: string,
  body?: unknown,
): Promise<Reply> {
  const token = currentToken();
  const reply: unknown = await withTimeout(TIMEOUT_MS, async signal =>
    (await call(method, path, body, token, signal)).json().catch(unreachable),
  );
  // One account's data must never reach the next one's cache.
  if (token && token !== currentToken()) {
    throw new ApiError(401, 'signed_out', 'This session has ended.');
  }
  return schema.parse(reply);
}

async function call(
  method: Method,
  path: string,
  body: unknown,
  token: string | null | undefined,
  signal: AbortSignal,
): Promise<Response> {
  expectReply();
  const response = await fetch(API_URL + path, {
    method,
    signal,
    headers: {
      ...(token && {Authorization: `Bearer ${token}`}),
      ...(body !== undefined && {'Content-Type': 'application/json'}),
    },
    body: JSON.stringify(body),
  }).catch(unreachable);
  if (response.ok) {
    noteReply();
    return response;
  }

  const error = await readError(response);
  if (error.refused) {
    noteReply();
  } else {
    // It may be a gateway's answer, with no backend behind it.
    void checkConnection();
  }
  // A late answer to an earlier session must not act on this one.
  if (token && token === currentToken()) {
    if (error.status === 401) {
      await endSession();
    } else if (error.status === 403) {
      planListeners.forEach(listener => listener(error.message));
    }
  }
  throw error;
}

function unreachable(cause: Error): never {
  void checkConnection();
  throw new ApiError(0, 'unreachable', cause.message);
}

async function readError(response: Response): Promise<ApiError> {
  const {data} = ErrorReply.safeParse(await response.json().catch(() => null));
  return new ApiError(
    response.status,
    data?.error.code ?? 'unknown',
    data?.error.message ?? `HTTP ${response.status}`,
  );
}
