import { assertSuccess, readResponse } from '@portal/api-client';
import {
  type Reauthentication,
  RecoveryCodesSchema,
  type TwoStepConfirmation,
  TwoStepSetupSchema,
  TwoStepStatusSchema,
} from '@portal/domain';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../session/account-context';
import { useScreenRefresh } from '../../session/use-screen-refresh';

const STATUS_QUERY_KEY = ['two-step'];

export function useTwoStepStatus() {
  const { api } = useAccount();
  return useQuery({
    queryKey: STATUS_QUERY_KEY,
    queryFn: () => readResponse(TwoStepStatusSchema, api.GET('/two-step')),
    ...useScreenRefresh(),
  });
}

/** Plain requests, so that no password, secret or recovery code enters the mutation cache. */
export function useTwoStepRequests() {
  const { api, queryClient } = useAccount();
  const refetchStatus = () => queryClient.invalidateQueries({ queryKey: STATUS_QUERY_KEY });
  return {
    startSetup: (body: Reauthentication) =>
      readResponse(TwoStepSetupSchema, api.POST('/two-step/setup', { body })),
    enableTwoStep: (body: TwoStepConfirmation) =>
      readResponse(RecoveryCodesSchema, api.POST('/two-step/enable', { body })).finally(
        refetchStatus,
      ),
    disableTwoStep: (body: Reauthentication) =>
      assertSuccess(api.POST('/two-step/disable', { body })).finally(refetchStatus),
    replaceRecoveryCodes: (body: Reauthentication) =>
      readResponse(RecoveryCodesSchema, api.POST('/two-step/recovery-codes', { body })).finally(
        refetchStatus,
      ),
  };
}
