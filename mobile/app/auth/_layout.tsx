/** Signing in. */
export { ScreenStack as default } from '../../src/components/shell/ScreenStack';
