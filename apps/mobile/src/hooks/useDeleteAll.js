import { useQueryClient } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/StoreContext';
import { useToast } from '../context/ToastContext';
import { deleteAllData } from '../storage';

const COMPLETE_TOAST = { message: 'All your data is deleted.' };
const INCOMPLETE_TOAST = {
  message: 'Your records are deleted, but some files or reminders remain. Uninstall to clear them.',
  isError: true,
};
const FAILED_TOAST = {
  message: 'Nothing was deleted. Free up some storage and try again.',
  isError: true,
};

/** Returns `deleteAll()`, which deletes without asking and shows the outcome. */
export function useDeleteAll() {
  const store = useStore();
  const services = useServices();
  const queryClient = useQueryClient();
  const { showToast } = useToast();

  return async function deleteAll() {
    try {
      const isComplete = await deleteAllData(store, services);
      queryClient.removeQueries({ type: 'inactive' });
      showToast(isComplete ? COMPLETE_TOAST : INCOMPLETE_TOAST);
    } catch {
      showToast(FAILED_TOAST);
    }
  };
}
