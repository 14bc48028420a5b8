/** A phone in development: its own services, with the local store and no crash reports. */
import { deviceServices } from '../../mobile/src/device';
import type { Services } from '../../mobile/src/services';
import { createLocalBilling } from './billing';

export const services: Services = {
  ...deviceServices,
  billing: createLocalBilling(deviceServices),
  reportCrash: console.error,
};
