import { useFormat } from '../../../hooks/useFormat';
import { NoticeCard } from './NoticeCard';

export function CaffeineRiseNotice({ notice, onDismiss }) {
  const { formatCans, formatMg, formatNumber } = useFormat();
  const { previous, latest } = notice.rise;
  const cansChange = `from ${formatCans(previous.cans)} to ${formatNumber(latest.cans)}`;
  const caffeineChange = `from ${formatMg(previous.caffeineMg)} to ${formatMg(latest.caffeineMg)}`;

  return (
    <NoticeCard
      icon="bulb-outline"
      title="Fewer cans, more caffeine"
      message={`Last week you went ${cansChange}, but your caffeine rose ${caffeineChange}. A smaller or milder can brings both down.`}
      onDismiss={onDismiss}
    />
  );
}
