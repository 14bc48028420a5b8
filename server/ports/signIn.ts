/** Outside services for signIn. */

export type SignInPorts = object;
