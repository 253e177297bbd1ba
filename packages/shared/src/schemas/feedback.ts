import { z } from 'zod';
import { route } from '../contract';
import { idField, pageOf, pageQuery, textField } from './fields';

const target = z.enum(['owner', 'support']);

export const feedback = z.object({
  id: z.string(),
  userId: z.string(),
  pgId: z.string().nullable(),
  target,
  text: z.string(),
  createdAt: z.string(),
});

/** The owner sees the sender's first name only. */
export const ownerFeedback = feedback
  .omit({ userId: true })
  .extend({ pgName: z.string(), senderName: z.string() });
export type OwnerFeedback = z.infer<typeof ownerFeedback>;

export const supportFeedback = feedback.extend({
  pgName: z.string().nullable(),
  senderName: z.string(),
  senderPhone: z.string().nullable(),
  closedAt: z.string().nullable(),
});
export type SupportFeedback = z.infer<typeof supportFeedback>;

export const feedbackRoutes = {
  sendFeedback: route({
    method: 'POST',
    path: '/feedback',
    summary: 'Write to a PG’s owner or to support',
    access: 'signedIn',
    creates: true,
    body: z.object({ target, pgId: idField.nullish(), text: textField('Your message') }),
    reply: feedback,
  }),
  ownerFeedback: route({
    method: 'GET',
    path: '/owner/feedback',
    summary: 'Feedback sent to the caller’s PGs, newest first',
    access: 'owner',
    query: pageQuery,
    reply: pageOf(ownerFeedback),
  }),
  supportFeedback: route({
    method: 'GET',
    path: '/admin/feedback',
    summary: 'Feedback sent to support, newest first',
    access: 'admin',
    query: pageQuery.extend({ state: z.enum(['open', 'closed']).default('open') }),
    reply: pageOf(supportFeedback),
  }),
  closeFeedback: route({
    method: 'POST',
    path: '/admin/feedback/:id/close',
    summary: 'Mark support feedback as dealt with',
    access: 'admin',
    reply: supportFeedback,
  }),
  reopenFeedback: route({
    method: 'POST',
    path: '/admin/feedback/:id/reopen',
    summary: 'Open support feedback again',
    access: 'admin',
    reply: supportFeedback,
  }),
};
