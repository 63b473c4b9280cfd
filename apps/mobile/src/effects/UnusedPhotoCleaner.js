import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/StoreContext';

/** Deletes, once per launch, the photo files left unreferenced by an interrupted save or delete. */
export function UnusedPhotoCleaner() {
  const { photos } = useServices();
  const store = useStore();

  useEffect(() => {
    const usedPhotoUris = store.getState().records.goals.map(goal => goal.photoUri);
    // After a failure, the next launch retries.
    photos.removeUnused(usedPhotoUris).catch(() => {});
  }, [photos, store]);

  return null;
}
