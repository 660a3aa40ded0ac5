/** A failed call. `status` is 0 when the backend could not be reached. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }

  /** The backend understood and said no, in words meant for the player. Asking again will not help. */
  get refused(): boolean {
    return this.status >= 400 && this.status < 500;
  }
}
