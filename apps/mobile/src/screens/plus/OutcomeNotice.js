import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText, Column, Icon, Row } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { createStylesHook } from '../../context/ThemeContext';
import { corners, spacing } from '../../styles';
import { describeOutcome } from './billingTexts';

/** Explains why a billing request unlocked nothing. `code` is a key of `describeOutcome`. */
export function OutcomeNotice({ code }) {
  const styles = useStyles();
  const { billing } = useServices();
  const { icon, title, message } = describeOutcome(code, billing.storeName);

  useAnnouncement(`${title}. ${message}`);

  return (
    <Row role="alert" accessible align="flex-start" style={styles.notice}>
      <Icon name={icon} tone="amber" />
      <Column fill>
        <AppText variant="label">{title}</AppText>
        <AppText variant="small" tone="softInk">
          {message}
        </AppText>
      </Column>
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  notice: {
    ...corners.small,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.amber.fill,
    backgroundColor: colors.amber.tint,
  },
}));
