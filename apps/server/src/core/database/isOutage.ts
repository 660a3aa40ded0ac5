/** The database cannot serve for now, through no fault of the request. */
export class DatabaseOutage extends Error {
  override name = 'DatabaseOutage';
}

/** PostgreSQL's codes: a connection fault, read-only after a failover, out of disk, memory or connections, a shutdown or start-up, an I/O error. */
const CODE = /^(08\d{3}|25006|53\d{3}|57P0[123]|58030)$/;
/** The driver's own errors have no code. */
const MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** A network error's code does not say whose socket it came from, and an upstream's failure is no outage of ours. */
const socketErrors = new WeakSet<Error>();

export function noteSocketError(error: Error): void {
  socketErrors.add(error);
}

/** Whether the database failed, so that the same work may succeed later. */
export function isOutage(error: unknown): boolean {
  return (
    error instanceof Error &&
    (error instanceof DatabaseOutage ||
      socketErrors.has(error) ||
      endsSession(error) ||
      CODE.test((error as NodeJS.ErrnoException).code ?? '') ||
      MESSAGE.test(error.message) ||
      isOutage(error.cause))
  );
}

export function endsSession(error: unknown): boolean {
  const {severity} = error as {severity?: string};
  return severity === 'FATAL' || severity === 'PANIC';
}
