import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';

/** Speaks each new truthy `text`. On a phone `role="alert"` is silent, as is `aria-live` on iOS. */
export function useAnnouncement(text) {
  const { screenReader } = useServices();

  useEffect(() => {
    if (text) screenReader.announceText(text);
  }, [screenReader, text]);
}
