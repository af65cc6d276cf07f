import { DOCUMENT_KINDS, MAX_DOCUMENT_BODY_LENGTH, MAX_NAME_LENGTH } from '@portal/domain';
import { sql } from 'drizzle-orm';
import { check, customType, index, pgTable, primaryKey, text, unique } from 'drizzle-orm/pg-core';
import { hasLengthBetween, id, instant, isOneOf } from '../columns';
import { accounts } from './auth';
import { createChartColumns, createChartForeignKey } from './patients';

const bytea = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

export const documents = pgTable(
  'documents',
  {
    id: id().primaryKey(),
    ...createChartColumns(),
    title: text().notNull(),
    kind: text({ enum: DOCUMENT_KINDS }).notNull(),
    url: text(),
    body: text(),
    idempotencyKey: id(),
    /** SHA-256 of the fields and the file, which identifies a retry. */
    contentHash: id().notNull(),
    sentAt: instant().notNull(),
    retractedAt: instant(),
  },
  (table) => [
    createChartForeignKey('documents_chart', table),
    index('documents_by_chart').on(table.chartId, table.sentAt, table.id),
    index('documents_by_practice').on(table.practiceId, table.sentAt, table.id),
    unique('documents_idempotency_key').on(table.chartId, table.idempotencyKey),
    check('documents_kind', isOneOf(table.kind, DOCUMENT_KINDS)),
    check('documents_title_length', hasLengthBetween(table.title, 1, MAX_NAME_LENGTH)),
    check('documents_body_length', hasLengthBetween(table.body, 1, MAX_DOCUMENT_BODY_LENGTH)),
    check('documents_note_has_body', sql`${table.kind} <> 'note' or ${table.body} is not null`),
    check('documents_link_has_url', sql`(${table.kind} = 'link') = (${table.url} is not null)`),
    check('documents_url_is_https', sql`${table.url} like 'https://%'`),
  ],
);

/** Apart from `documents`, so that no listing can load a file. */
export const documentFiles = pgTable('document_files', {
  documentId: id()
    .primaryKey()
    .references(() => documents.id, { onDelete: 'cascade' }),
  content: bytea().notNull(),
});

export const documentReads = pgTable(
  'document_reads',
  {
    documentId: id()
      .notNull()
      .references(() => documents.id, { onDelete: 'cascade' }),
    accountId: id()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    readAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.documentId, table.accountId] }),
    index('document_reads_by_account').on(table.accountId),
  ],
);
