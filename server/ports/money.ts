/** Outside services for money. */

export type MoneyPorts = object;
