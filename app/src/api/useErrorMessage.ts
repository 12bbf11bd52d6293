import { formatAmount, getLocale, isMemberErrorCode, type ErrorResponse } from '@tandem/core';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../i18n/useLanguage';
import { ApiError, UnreachableError } from './ApiError';

/** A thrown error, an outbox entry's refusal, or a rule violation from `core`. */
export type DisplayableError = Error | ErrorResponse;

function findErrorResponse(error: DisplayableError): ErrorResponse | undefined {
  if (error instanceof ApiError) {
    return error.response;
  }
  return error instanceof Error ? undefined : error;
}

/** Returns a function that explains an error to the member. */
export function useErrorMessage(): (error: DisplayableError) => string {
  const { t } = useTranslation();
  const locale = getLocale(useLanguage());
  return (error) => {
    if (error instanceof UnreachableError) {
      return t('errors.unreachable');
    }
    const response = findErrorResponse(error);
    if (!response || !isMemberErrorCode(response.code)) {
      return t('errors.internal_error');
    }
    return t(`errors.${response.code}`, {
      remaining: formatAmount(response.remainingCents ?? 0, locale),
      minutes: Math.ceil((response.retryAfterSeconds ?? 60) / 60),
    });
  };
}
