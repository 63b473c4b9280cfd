import { useQuery } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';

/**
 * Returns `{ permission, refreshPermission, requestPermission }`. All callers share `permission`,
 * which is the notifier's value, or undefined until that has been read.
 */
export function useNotificationPermission() {
  const { notifier } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifier.getPermission(),
  });

  async function requestPermission() {
    const result = await notifier.requestPermission();
    await refetch();
    return result;
  }

  return { permission, refreshPermission: refetch, requestPermission };
}
