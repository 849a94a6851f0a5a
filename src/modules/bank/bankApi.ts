import type { BankAccount } from '../../../domain/bank';
import type { BankDetails } from '../../../domain/schemas/bank';
import { api, request } from '../api';
import type { AppThunk } from '../state';

/** The server waits for Stripe in turn. */
export const STRIPE_TIMEOUT_MS = 40_000;

const pathOf = (storeId: string) => `/v1/stores/${storeId}/bank-account`;

const bankApi = api.injectEndpoints({
  endpoints: (build) => ({
    bankAccount: build.query<BankAccount | null, string>({
      query: pathOf,
      transformResponse: (account: BankAccount | '') => account || null,
    }),
  }),
});

export const { useBankAccountQuery } = bankApi;

/** Not a mutation, whose arguments would put the numbers into the store's actions. */
export const saveBankAccount =
  (storeId: string, body: BankDetails): AppThunk<Promise<BankAccount>> =>
  async (dispatch) => {
    const url = pathOf(storeId);
    const saved = await request<BankAccount>({
      method: 'PUT',
      url,
      body,
      timeoutMs: STRIPE_TIMEOUT_MS,
    });
    dispatch(
      bankApi.util.upsertQueryEntries([
        { endpointName: 'bankAccount', arg: storeId, value: saved },
      ]),
    );
    return saved;
  };
