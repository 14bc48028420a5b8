/** Outside services for stores. */

export type StorePorts = object;
