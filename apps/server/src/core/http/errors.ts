import {STATUS_CODES} from 'node:http';
import type {Socket} from 'node:net';
import {PlayerIdError, type ErrorReply} from '@gma/contract';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {isOutage} from '../database';

/** A refusal. The app may show its message. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** Also for another user's record, so that its existence stays unknown. */
export function notFound(what: string): ApiError {
  return new ApiError(404, 'not_found', `There is no such ${what}.`);
}

export function badRequest(message: string): ApiError {
  return new ApiError(400, 'bad_request', message);
}

export function signedOut(): ApiError {
  return new ApiError(401, 'unauthorized', 'Sign in to continue.');
}

export function sendError(
  err: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = refusalOf(err, request.routeOptions.bodyLimit);
  if (!refusal) {
    request.log.error({err}, 'A request failed');
  }
  const {statusCode, code, message} = refusal ?? faultOf(err);
  const body: ErrorReply = {error: {code, message}};
  void reply.status(statusCode).type('application/json').send(body);
}

const UNREADABLE: Record<string, ApiError> = {
  ERR_HTTP_REQUEST_TIMEOUT: new ApiError(
    408,
    'request_timeout',
    'The request took too long to arrive.',
  ),
  HPE_HEADER_OVERFLOW: new ApiError(
    431,
    'headers_too_large',
    'The address and headers are too long.',
  ),
};

/** For what never became a request, and so has no reply to send on. */
export function refuseConnection(
  error: NodeJS.ErrnoException,
  socket: Socket,
): void {
  const {statusCode, code, message} =
    UNREADABLE[error.code ?? ''] ??
    badRequest('The request is not valid HTTP.');
  const body = JSON.stringify({error: {code, message}} satisfies ErrorReply);
  if (socket.writable) {
    socket.write(
      `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}\r\nContent-Type: application/json\r\nContent-Length: ${body.length}\r\nConnection: close\r\n\r\n${body}`,
    );
  }
  socket.destroy();
}

function faultOf(error: Error): ApiError {
  return isOutage(error)
    ? new ApiError(
        503,
        'unavailable',
        'The coach is away for a moment. Try again.',
      )
    : new ApiError(500, 'internal', 'Something went wrong on our side.');
}

function refusalOf(error: FastifyError, bodyLimit: number): ApiError | null {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof PlayerIdError) {
    return new ApiError(400, 'bad_player_id', error.message);
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError(
      413,
      'payload_too_large',
      `The body is over this route's limit of ${bodyLimit} bytes.`,
    );
  }
  if (error.validation) {
    return badRequest(
      error.validation
        .slice(0, 3)
        .map(
          issue =>
            `${issue.instancePath.slice(1) || error.validationContext}: ${issue.message}`,
        )
        .join('; '),
    );
  }
  const status = error.statusCode ?? 500;
  if (status >= 500) {
    return null;
  }
  const name = STATUS_CODES[status] ?? 'Bad Request';
  return new ApiError(
    status,
    name.toLowerCase().replaceAll(' ', '_'),
    error.message,
  );
}
