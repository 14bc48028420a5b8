/** A failed call, with a message fit to show. */
import { isAxiosError } from 'axios';
import { i18n } from '../i18n';

export class ApiError extends Error {
  constructor(
    message: string,
    readonly code: string,
    /** 0 when no answer came. */
    readonly status: number,
    readonly field?: string,
  ) {
    super(message);
  }

  /** The server said no, so the same call would fail again. */
  get refused(): boolean {
    return this.status >= 400 && this.status < 500;
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError<Partial<ApiError> | undefined>(error))
    return new ApiError(i18n.t('errors.unexpected'), 'unexpected', 0);

  const { response } = error;
  if (!response) {
    const code = error.code === 'ECONNABORTED' ? 'timeout' : 'unreachable';
    return new ApiError(i18n.t(`errors.${code}`), code, 0);
  }
  const { code = 'server_error', message = i18n.t('errors.server'), field } = response.data ?? {};
  return new ApiError(message, code, response.status, field);
}
