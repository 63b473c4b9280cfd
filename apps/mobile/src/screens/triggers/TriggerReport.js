import { rankTriggers } from '@dwindle/taper';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  ActionGradient,
  AppText,
  Card,
  Chip,
  Note,
  Row,
  SectionHeader,
} from '../../components/common';
import { DeferredContent } from '../../components/DeferredContent';
import { useFormat } from '../../hooks/useFormat';
import { corners, spacing } from '../../styles';
import { TRIGGER_DETAILS } from '../../utils/triggers';
import { describePattern } from './describePattern';
import { HeatMap } from './HeatMap';
import { ResistRates } from './ResistRates';

function PatternCard({ events }) {
  const { title, text } = describePattern(events, useFormat());
  return (
    <ActionGradient accessible style={styles.pattern}>
      <AppText variant="heading" tone="onAction">
        {title}
      </AppText>
      <AppText tone="onAction">{text}</AppText>
    </ActionGradient>
  );
}

function HeatMapCard({ events, ranking }) {
  const [selectedTrigger, setSelectedTrigger] = useState(null);
  const selectedEvents =
    selectedTrigger === null ? events : events.filter(event => event.trigger === selectedTrigger);

  return (
    <Card>
      <HeatMap events={selectedEvents} />
      {ranking.length > 1 && (
        <Row wrap role="radiogroup" aria-label="Trigger">
          <Chip
            label="All"
            isSelected={selectedTrigger === null}
            onPress={() => setSelectedTrigger(null)}
          />
          {ranking.map(({ trigger }) => (
            <Chip
              key={trigger}
              label={TRIGGER_DETAILS[trigger].label}
              isSelected={trigger === selectedTrigger}
              onPress={() => setSelectedTrigger(trigger)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

/** `events` is a non-empty result of `listTriggerEvents`. */
export function TriggerReport({ events }) {
  const ranking = rankTriggers(events);

  return (
    <>
      <PatternCard events={events} />
      <SectionHeader title="When cravings come" />
      <HeatMapCard events={events} ranking={ranking} />
      <DeferredContent>
        <SectionHeader title="How often you resist" />
        <ResistRates ranking={ranking} />
        <Note>
          Each resisted craving and each logged drink counts once, if you gave it a trigger.
        </Note>
      </DeferredContent>
    </>
  );
}

const styles = StyleSheet.create({
  pattern: { ...corners.hero, padding: spacing.xl, gap: spacing.xs },
});
