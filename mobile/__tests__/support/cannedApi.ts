/** Answers the app's calls from a table, for component tests. Call it before rendering. */
import axios, { AxiosError } from 'axios';

/** Each answer, keyed like `'GET /me'`, is given the body and gives `[status, body]`. */
export function cannedApi(answers) {
  axios.defaults.adapter = async (config) => {
    const answer = answers[`${config.method.toUpperCase()} ${config.url}`];
    const [status, data] = answer?.(config.data && JSON.parse(config.data)) ?? [404, {}];
    const response = { status, data, headers: {}, config };
    if (status >= 400) throw new AxiosError('Refused', undefined, config, undefined, response);
    return response;
  };
}
