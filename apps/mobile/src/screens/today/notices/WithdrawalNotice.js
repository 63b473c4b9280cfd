import { NoticeCard } from './NoticeCard';

export function WithdrawalNotice({ onDismiss }) {
  return (
    <NoticeCard
      icon="heart-outline"
      title="Your first step down"
      message="Less caffeine can bring withdrawal, most often a headache. It tends to start within a day, peak by the second and pass in 2 to 9 days. If it is severe or goes on, talk to a doctor."
      onDismiss={onDismiss}
    />
  );
}
