import { sortPinnedFirst } from '../../utils/lists';

const BENEFITS = [
  {
    feature: 'coach',
    icon: 'chatbubble-ellipses-outline',
    title: 'An AI coach, any hour',
    summary: 'Knows your plan and triggers',
    headline: 'Talk a craving through, any hour',
  },
  {
    feature: 'analytics',
    icon: 'analytics-outline',
    title: 'Trigger Analytics',
    summary: 'Your week, hour by hour',
    headline: 'See your cravings coming',
  },
  {
    feature: 'goals',
    icon: 'images-outline',
    title: 'More goals, with photos',
    summary: 'Line up what you want next',
    headline: 'Save for everything on your list',
  },
  {
    feature: 'themes',
    icon: 'color-palette-outline',
    title: 'Three more themes',
    summary: 'Lagoon, Berry and Dusk',
    headline: 'Make Dwindle your own',
  },
  {
    feature: 'widgets',
    icon: 'grid-outline',
    title: 'Extra widgets',
    summary: 'Savings and caffeine at a glance',
    headline: 'Keep your progress in sight',
  },
];

const DEFAULT_HEADLINE = 'A little more help on the way down';

/** Lists the benefits of Plus, starting with that of `feature` if there is one. */
export function listBenefits(feature) {
  return sortPinnedFirst(BENEFITS, benefit => benefit.feature === feature);
}

export function getHeadline(feature) {
  return BENEFITS.find(benefit => benefit.feature === feature)?.headline ?? DEFAULT_HEADLINE;
}
