import { createStylesHook } from '../../context/ThemeContext';
import { corners, spacing } from '../../styles';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon } from './Icon';
import { Row } from './Row';

/** Explains why a service is unavailable or refused a request. `children` are its links. */
export function WarningBanner({ icon, title, message, children }) {
  const styles = useStyles();

  return (
    <Row gap="md" align="flex-start" style={styles.banner}>
      <Icon name={icon} tone="amber" size={22} />
      <Column fill>
        <Column accessible role="alert">
          <AppText variant="bodyStrong" tone="amber">
            {title}
          </AppText>
          <AppText variant="small">{message}</AppText>
        </Column>
        {children}
      </Column>
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  banner: {
    ...corners.card,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.amber.tint,
    borderWidth: 1,
    borderColor: colors.amber.fill,
  },
}));
