import type { ReactElement } from 'react';
import { failureMessage } from '../../api/client';
import { CurrencyField, showToast } from '../../components/ui';
import { useAccount, useMoney, useTravellerDefaults } from '../../context';

export function CurrencySetting(): ReactElement {
  const { user, changeProfile } = useAccount();
  const { currency, rates } = useMoney();
  const [preferences, remember] = useTravellerDefaults();

  function choose(chosen: string): void {
    if (user) {
      changeProfile({ currency: chosen }).catch((error: unknown) =>
        showToast({ message: `The currency was not changed. ${failureMessage(error)}` }),
      );
    } else if (chosen !== currency) {
      // The last budget was an amount of the old currency.
      remember({ ...preferences, currency: chosen, budgetPerPerson: undefined });
    }
  }

  return (
    <CurrencyField
      label="Default currency"
      value={currency}
      currencies={Object.keys(rates?.rates ?? {})}
      onChange={choose}
    />
  );
}
