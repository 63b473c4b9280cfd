import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useOpenLink } from '../navigation/useOpenLink';

export function DeepLinkHandler() {
  const { links } = useServices();
  const openLink = useOpenLink();

  useEffect(() => links.subscribe(openLink), [links, openLink]);

  return null;
}
