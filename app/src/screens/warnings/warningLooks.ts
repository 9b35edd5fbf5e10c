import type {Warning, WarningKind} from '@stockslip/core/warnings/warnings';
import type {IconName} from '../../components/basics/Icon';
import type {Tone} from '../../theme/colors';

export const warningLooks: Record<WarningKind, {icon: IconName; tone: Tone}> = {
  low_stock: {icon: 'trending-down', tone: 'caution'},
  over_stock: {icon: 'trending-up', tone: 'accent'},
  overdue: {icon: 'time-outline', tone: 'bad'},
  expiring: {icon: 'hourglass-outline', tone: 'caution'},
  cost_rise: {icon: 'pricetags-outline', tone: 'caution'},
  below_cost: {icon: 'alert-circle-outline', tone: 'bad'},
};

/** Its figure is a price, where the others' is a quantity or a debt. */
export const isAboutMargin = ({kind}: Warning) =>
  kind === 'cost_rise' || kind === 'below_cost';
