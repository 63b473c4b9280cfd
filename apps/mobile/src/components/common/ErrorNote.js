import { Children } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Note } from './Note';

/** An inline error, which screen readers announce. `children` must be text. */
export function ErrorNote({ children }) {
  useAnnouncement(Children.toArray(children).join(''));

  return (
    <Note icon="alert-circle-outline" tone="red" role="alert">
      {children}
    </Note>
  );
}
