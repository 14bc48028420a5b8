/** Deleting one's account, from Settings. */
export { DeleteAccountScreen as default } from '../../../src/components/account/DeleteAccountScreen';
export { ErrorBoundary } from '../../../src/components/shell/ErrorBoundary';
