/** Outside services for push. */

export type PushPorts = object;
