/** Deleting one's account while it is suspended. */
export { DeleteAccountScreen as default } from '../../src/components/account/DeleteAccountScreen';
export { ErrorBoundary } from '../../src/components/shell/ErrorBoundary';
