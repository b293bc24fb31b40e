import type { TFunction } from 'i18next';
import { ApiError } from './api';
import { errors } from './locales/errors';

function hasMessage(code: string): code is keyof typeof errors.en {
  return code in errors.en;
}

export function getErrorMessage(error: unknown, t: TFunction): string {
  return t(`errors.${error instanceof ApiError && hasMessage(error.code) ? error.code : 'unexpected'}`);
}
