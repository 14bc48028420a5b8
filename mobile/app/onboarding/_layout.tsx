/** Setting up a new profile. */
export { ErrorBoundary } from '../../src/components/shell/ErrorBoundary';
export { ScreenStack as default } from '../../src/components/shell/ScreenStack';
