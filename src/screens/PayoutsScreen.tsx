import { useNavigation } from '@react-navigation/native';
import { describeAccount } from '../../domain/bank';
import { describeFee } from '../../domain/payout';
import { Button, EmptyState, ListCard, ListRow, Loaded, Screen, Text } from '../components';
import { useAppConfig, useOnline } from '../modules/api';
import { PayoutBanners, PayoutCard, usePayouts, WeekCard } from '../modules/payouts';
import { useCurrentStore } from '../modules/session';

export function PayoutsScreen() {
  const navigation = useNavigation();
  const store = useCurrentStore();
  const { fee } = useAppConfig();
  const online = useOnline();
  const { data, error, retry, earlier } = usePayouts(store.id);
  const openBank = () => navigation.navigate('BankAccount');

  return (
    <Screen title="Payouts" width="form">
      <Loaded data={data} error={error} offline={!online} onRetry={retry}>
        {({ week, payouts, account }) => (
          <>
            <PayoutBanners {...{ account, payouts, week }} onOpenBank={openBank} />
            <WeekCard week={week} />
            {account && (
              <ListCard>
                <ListRow
                  icon="bank"
                  title="Bank account"
                  subtitle={describeAccount(account)}
                  onPress={openBank}
                />
              </ListCard>
            )}
            <Text preset="caption" color="quiet">
              {describeFee(fee, store.currency)}
            </Text>
            {payouts.map((payout) => (
              <PayoutCard
                key={payout.id}
                payout={payout}
                thisYear={week.periodEnd.slice(0, 4)}
                onPress={() => navigation.navigate('PayoutDetail', { payoutId: payout.id })}
              />
            ))}
            {earlier && (
              <Button
                label="Show earlier weeks"
                variant="outline"
                disabled={!online}
                {...earlier}
              />
            )}
            {payouts.length === 0 && (
              <EmptyState
                icon="calendar-week"
                title="No payouts yet"
                message="What you earn from Monday to Sunday is sent to your bank the next Monday."
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
