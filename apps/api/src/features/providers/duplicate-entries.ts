import { sql } from 'drizzle-orm';
import { practices } from '../../db/schema/practices';
import { providers } from '../../db/schema/providers';

/** The words of an imported name, without its credentials and generational suffix. */
const nameWords = sql`string_to_array(
  regexp_replace(fold_text(split_part(${providers.name}, ',', 1)), ' (jr|sr|ii|iii|iv)$', ''), ' ')`;

/** A practice's entry has precedence over a detached one, and both over the directory's. */
const hasPrecedence = sql`own.source <> 'directory' and own.source <> ${providers.source}`;

const isListedByNpi = sql`exists (
  select from providers as own
  where ${hasPrecedence} and own.npi = ${providers.npi} and own.active)`;

/** An inactive entry counts too: staff know before NPPES does that someone has left. */
const isListedInBuilding = sql`exists (
  select from providers as own
  where ${hasPrecedence}
    and own.practice_id = any(array(
      select id from practices as neighbor where neighbor.building_key = ${practices.buildingKey}))
    and coalesce(own.npi = ${providers.npi}, string_to_array(own.sort_name, ' ') @> ${nameWords}))`;

/**
 * True for an unedited NPPES entry of a person whom a practice lists itself. It is evaluated on
 * read, so either entry can come first. The query must join `providers` to `practices`.
 */
export const isDuplicateEntry = sql`(
  ${providers.source} <> 'practice' and ${providers.version} = 1
  and (${isListedByNpi} or ${isListedInBuilding}))`;
