import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';

import { AppLogo } from '../../components/AppLogo';
import {
  AutoFocusHeading,
  ActionGradient,
  AppText,
  Button,
  Column,
  IconButton,
  Row,
  Screen,
} from '../../components/common';
import { createStylesHook } from '../../context/ThemeContext';
import { useBackButton } from '../../hooks/useBackButton';
import { corners, sizes } from '../../styles';

const QUESTION_COUNT = 5;

function StepIndicator({ stepIndex }) {
  const styles = useStyles();
  const stepNumber = Math.min(stepIndex + 1, QUESTION_COUNT);

  return (
    <Row
      gap="md"
      accessible
      role="img"
      aria-label={`Step ${stepNumber} of ${QUESTION_COUNT}`}
      style={styles.indicator}
    >
      {Array.from({ length: QUESTION_COUNT }, (_, index) => (
        <View key={index} style={styles.segment}>
          {index <= stepIndex && <ActionGradient />}
        </View>
      ))}
    </Row>
  );
}

/** The frame of one Onboarding step. `buttonProps` override those of the Continue button. */
export function StepScreen({ step, title, subtitle, buttonProps, children }) {
  const isFocused = useIsFocused();
  useBackButton(step.goBack, isFocused && step.index > 0);

  const header = (
    <Row gap="md">
      {step.index === 0 ? (
        <AppLogo size={sizes.touchTarget} />
      ) : (
        <IconButton icon="chevron-back" label="Back" onPress={step.goBack} />
      )}
      <StepIndicator stepIndex={step.index} />
    </Row>
  );
  const footer = <Button label="Continue" onPress={step.goForward} {...buttonProps} />;

  return (
    <Screen header={header} footer={footer}>
      <Column gap="xs">
        <AutoFocusHeading>{title}</AutoFocusHeading>
        <AppText tone="muted">{subtitle}</AppText>
      </Column>
      {children}
    </Screen>
  );
}

const useStyles = createStylesHook(colors => ({
  indicator: { flex: 1 },
  segment: {
    ...corners.round,
    flex: 1,
    height: 6,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
}));
