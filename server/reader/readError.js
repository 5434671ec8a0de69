/**
 * A file that could not be read. `reason` is 'password', 'broken',
 * 'too_large', 'timeout', 'cancelled' or 'nothing_found'.
 */
export class ReadError extends Error {
  constructor(reason, options) {
    super(`Could not read the file: ${reason}`, options);
    this.name = 'ReadError';
    this.reason = reason;
  }
}
