import { expect, test } from 'vitest';
import { incomingFileAt } from '@/domain/incoming-file';

test.each([
  ['file:///private/var/App/Documents/Inbox/S%C3%B6zle%C5%9Fme%20%231.pdf', 'Sözleşme #1.pdf', true],
  ['file:///private/var/App/tmp/app.quirelock-Inbox/Lease.PDF', 'Lease.PDF', true],
  ['content://com.android.externalstorage.documents/document/primary%3ADownload%2FLease.pdf', 'Lease.pdf', false],
  ['content://mail.provider/attachments/42?type=a.pdf', '', false],
])('%s is a file to open', (uri, name, isCopy) => {
  expect(incomingFileAt(uri)).toEqual({ uri, name, isCopy });
});

test.each([
  '',
  'exp://localhost:8081',
  'https://localhost/Inbox/a.pdf',
  'file:///data/data/app.quirelock/files/SQLite/library.db',
  'file:///App/Documents/Inbox/..',
  'file:///App/Documents/Inbox/..%2Fdocuments%2Fa.1.pdf',
  'file:///App/Documents/documents/a.1.pdf#/Inbox/a.pdf',
  'file:///App/Documents/Inbox/%E0',
])('%s is not', (url) => {
  expect(incomingFileAt(url)).toBeNull();
});
