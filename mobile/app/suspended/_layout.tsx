/** What stays open to a suspended user. */
export { ErrorBoundary } from '../../src/components/shell/ErrorBoundary';
export { ScreenStack as default } from '../../src/components/shell/ScreenStack';
