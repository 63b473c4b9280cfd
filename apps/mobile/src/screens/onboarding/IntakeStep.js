import { clampTarget, DAYS_PER_WEEK } from '@dwindle/taper';
import { StyleSheet, View } from 'react-native';

import { CanIcon } from '../../components/CanIcon';
import { AppText, Button, Card, Note, Row } from '../../components/common';
import { IntakeField } from '../../components/planFields/IntakeField';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { useRestoreBackup } from '../restore/useRestoreBackup';
import { StepScreen } from './StepScreen';

const MAX_CAN_HEIGHT = 104;
const CAN_ROW_WIDTH = 200;

function CanRow({ canCount }) {
  const { colors } = useTheme();
  const iconCount = Math.ceil(canCount);
  const height = Math.min(MAX_CAN_HEIGHT, Math.max(40, (2 * CAN_ROW_WIDTH) / iconCount));

  return (
    <Row gap="xs" justify="center" wrap style={styles.cans}>
      {Array.from({ length: iconCount }, (_, index) => (
        <View key={index} style={index + 1 > canCount && styles.halfCan}>
          <CanIcon color={colors.action[1]} height={height} />
        </View>
      ))}
    </Row>
  );
}

export function IntakeStep({ step, answers, onChange }) {
  const { startRestore, isReading } = useRestoreBackup();
  const { formatCans } = useFormat();

  function changeIntake(cansPerDay) {
    const targetPerWeek = clampTarget(answers.targetPerWeek, cansPerDay * DAYS_PER_WEEK);
    onChange({ cansPerDay, targetPerWeek });
  }

  return (
    <StepScreen
      step={step}
      title="How many cans on a usual day?"
      subtitle="Welcome to Dwindle. Five quick questions, and you have a plan that starts where you are."
    >
      <Card gap="lg">
        <CanRow canCount={answers.cansPerDay} />
        <IntakeField value={answers.cansPerDay} onChange={changeIntake} />
        <AppText variant="small" tone="muted" align="center">
          That is {formatCans(answers.cansPerDay * DAYS_PER_WEEK)} a week.
        </AppText>
      </Card>
      <Note icon="lock-closed-outline">No account. Your data stays on this phone.</Note>
      <Button
        label="Restore a backup"
        variant="plain"
        isLoading={isReading}
        onPress={startRestore}
        style={styles.restoreButton}
      />
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  cans: { minHeight: MAX_CAN_HEIGHT + 16, alignContent: 'center' },
  halfCan: { opacity: 0.4 },
  restoreButton: { marginTop: 'auto' },
});
