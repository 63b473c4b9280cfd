import { memo } from 'react';

import { AppText } from './AppText';
import { Column } from './Column';

/** The title and optional subtitle of a row. Other props go to the title. */
export const RowText = memo(function RowText({ title, subtitle, ...titleProps }) {
  return (
    <Column fill>
      <AppText variant="bodyStrong" {...titleProps}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="small" tone="muted">
          {subtitle}
        </AppText>
      ) : null}
    </Column>
  );
});
