import { StyleSheet } from 'react-native';

import { sizes } from '../../styles';
import { AppText } from './AppText';
import { Column } from './Column';
import { IconButton } from './IconButton';
import { Row } from './Row';

/** A screen's title with an optional line above it. `children` are controls on the right. */
export function ScreenHeader({ title, overline, onBack, onClose, children }) {
  return (
    <Row gap="md" style={styles.header}>
      {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      <Column fill>
        {overline && (
          <AppText variant="small" tone="muted" maxFontSizeMultiplier={1.3}>
            {overline}
          </AppText>
        )}
        <AppText variant="title" role="heading">
          {title}
        </AppText>
      </Column>
      {children && <Row>{children}</Row>}
      {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget },
});
