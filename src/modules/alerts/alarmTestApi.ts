import type { DeviceList } from '../../../domain/device';
import { api } from '../api';

export const { useDevicesQuery, useTestAlarmMutation } = api
  .enhanceEndpoints({ addTagTypes: ['Devices'] })
  .injectEndpoints({
    endpoints: (build) => ({
      devices: build.query<DeviceList, string>({
        query: (storeId) => `/v1/stores/${storeId}/devices`,
        providesTags: ['Devices'],
      }),
      testAlarm: build.mutation<DeviceList, string>({
        query: (storeId) => ({ method: 'POST', url: `/v1/stores/${storeId}/alarm-test` }),
        invalidatesTags: ['Devices'],
      }),
    }),
  });
