/** The pages that the server shows under /legal. */

export const LEGAL_PAGES = ['terms', 'privacy', 'support', 'account-deletion'] as const;
export type LegalPage = (typeof LEGAL_PAGES)[number];
