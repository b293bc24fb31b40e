import { Notice } from '@/components/ui/Notice';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useSession } from '@/lib/store/session';

/** Says why the app returned to Welcome or to the Profile picker by itself. */
export function SessionNotice() {
  const { t } = useTranslation();
  const notice = useSession((session) => session.notice);
  return notice && <Notice testID="session-notice" tone="gold" message={t(`auth.notices.${notice}`)} />;
}
