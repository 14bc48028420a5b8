/** Keeps the pages that lead back to the app from leading anywhere else. */

export function leadsToApp(url: string, appUrls: readonly string[]): boolean {
  const target = URL.parse(url);
  return appUrls.some((appUrl) => {
    const { protocol, hostname } = new URL(appUrl);
    return target?.protocol === protocol && (hostname === '' || hostname === target.hostname);
  });
}
