import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText, Card, Column, Icon, Row, StatusPill, Touchable } from '../../components/common';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { useProgress } from '../../hooks/useProgress';
import { spacing } from '../../styles';
import { BudgetRing } from './BudgetRing';
import { describeBudget } from './describeBudget';
import { WeekDays } from './WeekDays';

export function BudgetCard() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const progress = useProgress();
  const budget = describeBudget(progress, useFormat());
  const { ringValue, ringCaption, status, headline, detail } = budget;

  return (
    <Card>
      <Touchable
        aria-label={`${ringValue} ${ringCaption}. ${status.label}. ${headline}. ${detail} See plan`}
        onPress={() => navigation.navigate('Plan')}
        style={styles.summary}
      >
        <BudgetRing
          fraction={budget.ringFraction}
          color={colors[budget.ringTone]?.fill}
          value={ringValue}
          caption={ringCaption}
        />
        <Column fill gap="xs" align="flex-start">
          <StatusPill {...status} />
          <AppText variant="heading">{headline}</AppText>
          <AppText variant="small" tone="muted">
            {detail}
          </AppText>
          <Row gap="xs">
            <AppText variant="label" tone="link">
              See plan
            </AppText>
            <Icon name="chevron-forward" tone="link" size={14} />
          </Row>
        </Column>
      </Touchable>
      <WeekDays progress={progress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});
