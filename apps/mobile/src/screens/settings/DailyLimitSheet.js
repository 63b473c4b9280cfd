import { LIMITS } from '@dwindle/schemas';
import { ADULT_LIMIT_MG } from '@dwindle/taper';

import { setDailyLimit } from '../../actions/settings';
import { useAmountRules } from '../../hooks/useAmountRules';
import { useCommit } from '../../hooks/useCommit';
import { AmountSheet } from './AmountSheet';

const PRESETS = [
  { amount: ADULT_LIMIT_MG, title: 'Healthy adult', subtitle: 'Up to 400 mg a day' },
  { amount: 200, title: 'Pregnant or breastfeeding', subtitle: 'Up to 200 mg a day' },
  {
    amount: 100,
    title: 'Under 18',
    subtitle:
      '2.5 mg a day per kg you weigh, so 100 mg at 40 kg. Energy drinks are not recommended.',
  },
];

function getHint(limitMg) {
  return limitMg > ADULT_LIMIT_MG
    ? 'That is above the guidance for healthy adults.'
    : 'It colours your caffeine bars. Your weekly budget stays the same.';
}

export function DailyLimitSheet({ dailyLimitMg, onClose }) {
  const commit = useCommit();
  const rules = useAmountRules(LIMITS.dailyLimitMg, ADULT_LIMIT_MG, dailyLimitMg);

  return (
    <AmountSheet
      title="Daily caffeine limit"
      subtitle="400 mg is the guidance for healthy adults. It counts coffee, tea and cola too, so go lower if you also drink those."
      label="Limit in mg"
      rules={rules}
      presets={PRESETS}
      getHint={getHint}
      onSave={limitMg => commit(setDailyLimit, limitMg)}
      onClose={onClose}
    />
  );
}
