import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../../styles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Row } from './Row';
import { RowText } from './RowText';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

// Above this font scale the text needs the width of the decorative icon.
const MAX_FONT_SCALE_WITH_ICON = 1.35;

function RowIcon({ icon, tone }) {
  const { fontScale } = useWindowDimensions();
  return fontScale > MAX_FONT_SCALE_WITH_ICON ? null : <IconCircle icon={icon} tone={tone} />;
}

/**
 * A row of a `ListCard`. With `onPress` it is a button with a chevron, or a spinner while
 * `isLoading`. `trailing` replaces the chevron and sits outside the button, so it can be a control.
 */
export function ListRow({
  title,
  maxTitleLineCount,
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  isLoading,
  onPress,
  ...accessibilityProps
}) {
  const Container = onPress ? Touchable : View;
  const hasChevron = onPress && trailing === undefined && !isLoading;

  const content = (
    <Container
      onPress={onPress}
      style={[styles.content, trailing && styles.fill]}
      accessible
      {...accessibilityProps}
    >
      {icon ? <RowIcon icon={icon} tone={tone} /> : leading}
      <RowText title={title} subtitle={subtitle} tone={tone} numberOfLines={maxTitleLineCount} />
      {value ? (
        <AppText tone="muted" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {isLoading && <Spinner />}
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </Container>
  );

  if (!trailing) return content;
  return (
    <Row>
      {content}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    minHeight: sizes.control,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  fill: { flex: 1 },
  value: { maxWidth: '45%' },
});
