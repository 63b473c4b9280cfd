import { listTopTriggers } from '@dwindle/taper';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';

import { ActionGradient, AppText, Column, ListCard, ListRow, Row } from '../../components/common';
import { createStylesHook } from '../../context/ThemeContext';
import { useEntitlements } from '../../hooks/useEntitlements';
import { useFormat } from '../../hooks/useFormat';
import { useTriggerEvents } from '../../hooks/useTriggerEvents';
import { corners, spacing } from '../../styles';
import { TRIGGER_DETAILS } from '../../utils/triggers';

function TriggerBar({ trigger, count, maxCount }) {
  const styles = useStyles();
  const { formatCount, formatNumber } = useFormat();
  const { label } = TRIGGER_DETAILS[trigger];

  return (
    <Row accessible role="img" aria-label={`${label}: ${formatCount(count, 'time')}`}>
      <AppText variant="small" tone="muted" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.track}>
        <ActionGradient style={[styles.bar, { width: `${(100 * count) / maxCount}%` }]} />
      </View>
      <AppText variant="label" align="right" style={styles.count}>
        {formatNumber(count)}
      </AppText>
    </Row>
  );
}

export function TopTriggersCard() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { canUseAnalytics } = useEntitlements();
  const events = useTriggerEvents();
  const topTriggers = useMemo(() => listTopTriggers(events), [events]);

  return (
    <ListCard>
      <Column gap="sm" style={styles.triggers}>
        <AppText variant="bodyStrong" role="heading" aria-level={2}>
          Top triggers
        </AppText>
        {topTriggers.map(({ trigger, count }) => (
          <TriggerBar
            key={trigger}
            trigger={trigger}
            count={count}
            maxCount={topTriggers[0].count}
          />
        ))}
        {topTriggers.length === 0 && (
          <AppText variant="small" tone="muted">
            None yet. After a craving or a slip, pick what set it off and it shows up here.
          </AppText>
        )}
      </Column>
      <ListRow
        title="Trigger Analytics"
        value={canUseAnalytics ? null : 'Plus'}
        onPress={() => navigation.navigate('TriggerAnalytics')}
      />
    </ListCard>
  );
}

const useStyles = createStylesHook(colors => ({
  triggers: { paddingVertical: spacing.md },
  label: { width: '34%' },
  track: { ...corners.round, flex: 1, backgroundColor: colors.line },
  bar: { ...corners.round, height: 10, minWidth: 10 },
  count: { minWidth: 36 },
}));
