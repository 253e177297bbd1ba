import { mutation, query } from '@pg-booking/client';
import { accountsRoutes } from '@pg-booking/shared/schemas/accounts';
import { feedbackRoutes } from '@pg-booking/shared/schemas/feedback';
import { api } from './api';

export const accountsApi = api.injectEndpoints({
  endpoints: (build) => ({
    sendCode: mutation(build, accountsRoutes.sendCode),
    verifyCode: mutation(build, accountsRoutes.verifyCode),
    login: mutation(build, accountsRoutes.login),
    resetPassword: mutation(build, accountsRoutes.resetPassword),
    me: query(build, accountsRoutes.me, ['Me']),
    updateMe: mutation(build, accountsRoutes.updateMe, ['Me']),
    changePassword: mutation(build, accountsRoutes.changePassword),
    deleteMe: mutation(build, accountsRoutes.deleteMe),
    sendFeedback: mutation(build, feedbackRoutes.sendFeedback),
  }),
});

export const {
  useSendCodeMutation,
  useVerifyCodeMutation,
  useLoginMutation,
  useResetPasswordMutation,
  useMeQuery,
  useUpdateMeMutation,
  useChangePasswordMutation,
  useDeleteMeMutation,
  useSendFeedbackMutation,
} = accountsApi;
