import {
  capitalise,
  formatPriceIn,
  toMajor,
  type HotelFilters,
  type LiftedFilters,
  type ShownMoney,
} from '@trip-planner/rules';
import type { ReactElement } from 'react';
import { Chip, ChipRow, EmptyState, Section } from '../../components/ui';

interface LiftingProps {
  lifted: LiftedFilters;
  onChange: (lifted: LiftedFilters) => void;
}

interface HotelFilterChipsProps extends LiftingProps {
  filters: HotelFilters;
  money: ShownMoney;
}

export function HotelFilterChips({
  filters: { style, nightlyLimit },
  lifted,
  money,
  onChange,
}: HotelFilterChipsProps): ReactElement {
  function renderChip(filter: keyof LiftedFilters, label: string): ReactElement {
    return (
      <Chip
        label={label}
        icon={lifted[filter] ? 'add-outline' : 'close-outline'}
        selected={!lifted[filter]}
        onPress={() => onChange({ ...lifted, [filter]: !lifted[filter] })}
      />
    );
  }
  const limit =
    nightlyLimit &&
    formatPriceIn(toMajor(nightlyLimit.minor, nightlyLimit.currency), nightlyLimit.currency, money);
  return (
    <Section label="Filters from your trip">
      <ChipRow>
        {style && renderChip('anyStyle', capitalise(style))}
        {limit ? renderChip('anyPrice', `Up to ${limit} a night each`) : null}
      </ChipRow>
    </Section>
  );
}

interface NoHotelsProps extends LiftingProps {
  otherStylesFit: boolean;
}

/** Names the filter whose lifting would bring hotels back. */
export function NoHotels({ lifted, otherStylesFit, onChange }: NoHotelsProps): ReactElement {
  const [filter, name] = otherStylesFit ? ['anyStyle', 'style'] : ['anyPrice', 'budget'];
  return (
    <EmptyState
      icon="bed-outline"
      title="No hotel fits"
      message={
        otherStylesFit
          ? 'Every room in this style is over your budget. Lift the style filter to see cheaper stays, or the budget filter to see these.'
          : 'Every room here is over your budget. Lift the budget filter to see them.'
      }
      action={{
        label: `Lift the ${name} filter`,
        onPress: () => onChange({ ...lifted, [filter]: true }),
      }}
    />
  );
}
