/** Setting up a new profile. */
export { ScreenStack as default } from '../../src/components/shell/ScreenStack';
