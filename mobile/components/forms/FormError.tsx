import { Notice } from '@/components/ui/Notice';
import { getErrorMessage } from '@/lib/error-message';
import { useTranslation } from '@/lib/hooks/use-translation';

/** The message for a failed request, or nothing while `error` is null. */
export function FormError({ error }: { error: unknown }) {
  const { t } = useTranslation();
  return error ? <Notice testID="form-error" message={getErrorMessage(error, t)} /> : null;
}
