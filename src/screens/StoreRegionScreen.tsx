import { regionLocks } from '../../domain/goLive';
import { formatMoney } from '../../domain/money';
import type { Region } from '../../domain/region';
import { storeEditSchema } from '../../domain/schemas/store';
import { confirm } from '../components';
import { useReadiness } from '../modules/goLive';
import { RegionFields, StoreForm, useStoreEdit } from '../modules/store';

const confirmCurrency = (from: string, to: string) =>
  confirm({
    title: `Change the currency to ${to}?`,
    message: `Prices are not converted: ${formatMoney(450, from)} becomes ${formatMoney(450, to)}. Check your items afterwards, and that your bank account takes ${to}.`,
    action: 'Change currency',
  });

export function StoreRegionScreen() {
  const { store, save } = useStoreEdit();
  const { data: readiness } = useReadiness();
  const { country, timezone, currency } = store;

  async function submit(region: Region) {
    const unused = readiness && !readiness.hasItem && !readiness.hasBankAccount;
    if (
      region.currency === currency ||
      unused ||
      (await confirmCurrency(currency, region.currency))
    ) {
      return save(region);
    }
  }

  return (
    <StoreForm
      title="Region"
      initialValues={{ country, timezone, currency }}
      schema={storeEditSchema}
      onSubmit={submit}
    >
      <RegionFields locked={readiness && regionLocks(readiness)} />
    </StoreForm>
  );
}
