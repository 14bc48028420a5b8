/** The local store. */
import type { Services } from '../../mobile/src/services';
import type { BillingService } from '../../mobile/src/services/billing';

export function createLocalBilling(_device: Pick<Services, 'secrets' | 'apiUrl'>): BillingService {
  return {};
}
