import { expect, test } from 'vitest';
import { mailtoUrl, supportMessage } from '@/features/settings/support-message';

const form = { subject: 'Q&A', text: 'Çok iyi &bcc=other@example.com #1', isPro: false, build: '1.0.0, ios' };

test('what is typed stays text in the mail draft', () => {
  const { pathname, searchParams } = new URL(mailtoUrl('help@example.com', supportMessage(form)));
  expect(pathname).toBe('help@example.com');
  expect(Object.fromEntries(searchParams)).toEqual({
    subject: '[Quirelock] Q&A',
    body: `${form.text}\n\n[Quirelock] 1.0.0, ios`,
  });
});

test('a PRO user’s message is flagged as priority', () => {
  expect(supportMessage({ ...form, isPro: true }).subject).toBe('[Quirelock PRO, priority] Q&A');
});
