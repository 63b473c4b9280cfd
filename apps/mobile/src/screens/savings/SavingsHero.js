import { StyleSheet } from 'react-native';

import {
  ActionGradient,
  AnimatedNumber,
  AppText,
  Column,
  ProgressBar,
  Row,
} from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useGoals } from '../../hooks/useGoals';
import { useProgress } from '../../hooks/useProgress';
import { corners, spacing } from '../../styles';
import { GoalPhoto } from './GoalPhoto';
import { SavingsJar } from './SavingsJar';

// Without a target, the jar is full at the price of this many cans.
const JAR_CAPACITY_CANS = 30;

function getAmountVariant(amountText) {
  if (amountText.length <= 7) return 'display';
  return amountText.length <= 10 ? 'title' : 'heading';
}

function AmountWithJar({ title, amount, caption, fraction }) {
  const { formatMoney } = useFormat();
  return (
    <Row>
      <Column fill>
        <AppText variant="bodyStrong" tone="onAction" role="heading" aria-level={2}>
          {title}
        </AppText>
        <AnimatedNumber
          testID="hero-amount"
          value={amount}
          formatValue={formatMoney}
          variant={getAmountVariant(formatMoney(amount))}
          tone="onAction"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.amount}
        />
        <AppText tone="onAction">{caption}</AppText>
      </Column>
      <SavingsJar fraction={fraction} isOnGradient />
    </Row>
  );
}

/** The active goal. `canCount` is the number of cans left to skip, or null if cans are free. */
export function GoalHero({ goal, canCount }) {
  const { formatCount, formatMoney, formatNumber } = useFormat();

  return (
    <ActionGradient style={styles.hero}>
      <GoalPhoto goal={goal} style={styles.photo} />
      <Column gap="md" style={styles.content}>
        <AmountWithJar
          title={goal.name}
          amount={goal.savedAmount}
          caption={`of ${formatMoney(goal.targetAmount)}`}
          fraction={goal.fraction}
        />
        <Column gap="sm">
          <ProgressBar fraction={goal.fraction} label={`Saved toward ${goal.name}`} isOnGradient />
          <Row justify="space-between" wrap>
            <AppText variant="bodyStrong" tone="onAction">
              {formatNumber(goal.percent)}%
            </AppText>
            {canCount > 0 && (
              <AppText tone="onAction">{formatCount(canCount, 'more can')} to skip</AppText>
            )}
          </Row>
        </Column>
      </Column>
    </ActionGradient>
  );
}

/** The savings that no goal holds, shown while no goal is active. */
export function SurplusHero() {
  const { goals, surplus } = useGoals();
  const { pricePerCan } = useProgress();
  const { formatMoney } = useFormat();

  return (
    <ActionGradient style={[styles.hero, styles.content]}>
      <AmountWithJar
        title={goals.length > 0 ? 'For your next goal' : 'Saved so far'}
        amount={surplus}
        caption={`${formatMoney(pricePerCan)} for each can you skip`}
        fraction={surplus > 0 ? Math.min(1, surplus / (pricePerCan * JAR_CAPACITY_CANS)) : 0}
      />
    </ActionGradient>
  );
}

const styles = StyleSheet.create({
  hero: { ...corners.hero, overflow: 'hidden' },
  photo: { width: '100%', aspectRatio: 2.2 },
  // iOS does not scale a fixed lineHeight, so a frame rounded below it shrinks the text to 4 pt.
  amount: { lineHeight: undefined },
  content: { padding: spacing.xl },
});
