/** An error whose `message` is written for the teacher and may be displayed verbatim. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}
