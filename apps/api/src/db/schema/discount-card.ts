import { MAX_CARD_FIELD_LENGTH, MAX_CARD_HELP_LENGTH } from '@portal/domain';
import { sql } from 'drizzle-orm';
import { check, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { hasLengthBetween, instant } from '../columns';
import { createChartColumns, createChartForeignKey } from './patients';

export const discountCards = pgTable(
  'discount_cards',
  {
    ...createChartColumns(),
    bin: text().notNull(),
    pcn: text().notNull(),
    group: text().notNull(),
    memberId: text().notNull(),
    helpText: text().notNull(),
    issuedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.chartId] }),
    createChartForeignKey('discount_cards_chart', table),
    check('discount_cards_bin', sql`${table.bin} ~ '^([0-9]{6}|[0-9]{8})$'`),
    check('discount_cards_member_id', hasLengthBetween(table.memberId, 1, MAX_CARD_FIELD_LENGTH)),
    check('discount_cards_help_text', hasLengthBetween(table.helpText, 0, MAX_CARD_HELP_LENGTH)),
  ],
);
