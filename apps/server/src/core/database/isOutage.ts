/** The network's codes, then PostgreSQL's: connection faults, a shutdown or start-up, too many connections. */
const CODE =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|08\d{3}|57P0[123]|53300)$/;
/** The driver's own errors have no code. */
const MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Whether the database was out of reach, so that the same request may work later. */
export function isOutage(error: unknown): boolean {
  return (
    error instanceof Error &&
    (CODE.test((error as NodeJS.ErrnoException).code ?? '') ||
      MESSAGE.test(error.message) ||
      isOutage(error.cause))
  );
}
