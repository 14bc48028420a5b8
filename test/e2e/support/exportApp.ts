/** Builds the app for the browser, once for all the journeys. */
import { exportForBrowser } from '../../../dev/expo';
import { devSettings } from '../../../dev/settings';

export default async function exportApp() {
  if (!devSettings.keepBrowserExport) await exportForBrowser();
}
