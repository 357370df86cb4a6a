import { useTranslation } from 'react-i18next';

import { useServices } from '~/contexts/ServicesContext';
import { useToast } from '~/contexts/ToastContext';

/** Returns a function that deletes a session, reports the outcome and resolves to its success. */
export function useDeleteSession(): (sessionId: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { storage, haptics } = useServices();
  const { showToast } = useToast();

  return async function deleteSession(sessionId) {
    try {
      await storage.sessions.remove(sessionId);
    } catch {
      showToast({
        tone: 'error',
        message: t('session.deleteFailed'),
        onRetry: () => deleteSession(sessionId),
      });
      return false;
    }
    haptics.play('impact');
    showToast({ message: t('session.deleted') });
    return true;
  };
}
