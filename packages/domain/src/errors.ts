/** A fault whose message names the cause and is fit to show to the user. */
export class UserFacingError extends Error {
  constructor(
    readonly code: string,
    message: string,
    options?: ErrorOptions
  ) {
    super(message, options)
    this.name = 'UserFacingError'
  }
}
