/** Injects faults into requests to the stand-in payment switch. */

/** Values for a switch's `intercept`. */
export const FAULTS = {
  down: (pattern = /./) =>
    interceptRequests(pattern, (response) => response.status(502).send('Bad gateway')),
  /** The switch commits the request, and its response is lost. */
  lostReply: (pattern = /./) =>
    interceptRequests(pattern, (response, next) => {
      response.json = () => response.destroy();
      next();
    }),
};

/** Middleware that calls `handle` for each request whose `METHOD /path` matches `pattern`. */
export function interceptRequests(pattern, handle) {
  return (request, response, next) =>
    pattern.test(`${request.method} ${request.path}`) ? handle(response, next) : next();
}
