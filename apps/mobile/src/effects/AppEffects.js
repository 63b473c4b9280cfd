import { AbsenceTracker } from './AbsenceTracker';
import { BadgeAwarder } from './BadgeAwarder';
import { DeepLinkHandler } from './DeepLinkHandler';
import { GoalCompleter } from './GoalCompleter';
import { ReminderScheduler } from './ReminderScheduler';
import { SavingsDecreaseTracker } from './SavingsDecreaseTracker';
import { SnapshotPublisher } from './SnapshotPublisher';
import { SubscriptionSync } from './SubscriptionSync';
import { UnusedPhotoCleaner } from './UnusedPhotoCleaner';
import { WatchInbox } from './WatchInbox';

/** Work that belongs to no screen. Mounted while the store is ready, with or without a plan. */
export function AppEffects() {
  return (
    <>
      <DeepLinkHandler />
      <SubscriptionSync />
      <AbsenceTracker />
      <WatchInbox />
      <BadgeAwarder />
      <GoalCompleter />
      <SavingsDecreaseTracker />
      <UnusedPhotoCleaner />
      <ReminderScheduler />
      <SnapshotPublisher />
    </>
  );
}
