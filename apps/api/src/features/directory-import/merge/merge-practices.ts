import { MAX_NAME_LENGTH } from '@portal/domain';
import { sql } from 'drizzle-orm';
import type { Database } from '../../../db/database';
import { buildIdExpression } from '../../../db/ids';

/**
 * Detaches each directory practice that has a license, staff or a key, together with its
 * providers. No import changes them afterwards.
 */
export async function detachManagedPractices(transaction: Database): Promise<void> {
  await transaction.execute(sql`
    with detached as (
      update practices set location_key = null
      where location_key is not null and (
        subscribed
        or id in (select practice_id from staff_members)
        or id in (select practice_id from practice_keys))
      returning id
    )
    update providers set source = 'detached'
    where source = 'directory' and practice_id = any(array(select id from detached))`);
}

/**
 * Derives the practice at each changed location from all stored records there, so that the order
 * of rows and files does not matter. It takes the most frequent spelling and phone number. An
 * organization names the practice if it has that number or is the only one at the location.
 */
export async function mergePractices(transaction: Database): Promise<void> {
  await transaction.execute(sql`
    with local_records as (
      select * from nppes_records where location_key in (
        select location_key from changed_records where has_new_content
        union all
        select previous_location_key from changed_records where has_new_content)
    ), offices as (
      select location_key, min(country) as country,
        mode() within group (order by building_key) as building_key,
        mode() within group (order by address) as address,
        mode() within group (order by city) as city,
        mode() within group (order by time_zone) as time_zone,
        coalesce(mode() within group (order by nullif(phone, '')), '') as phone
      from local_records where kind = 'person' group by location_key
    ), organizations as (
      select location_key,
        array_agg(name order by npi) as names,
        array_agg(phone order by npi) as phones,
        case when min(name) = max(name) then min(name) end as only_name
      from local_records where kind = 'organization' group by location_key
    )
    insert into practices (
      id, location_key, subscribed, country, name, building_key, address, city, time_zone, phone)
    select ${buildIdExpression('practice')}, location_key, false, country,
      coalesce(
        names[array_position(phones, phone)],
        only_name,
        left('Office at ' || address, ${MAX_NAME_LENGTH})),
      building_key, address, city, time_zone, phone
    from offices left join organizations using (location_key)
    on conflict (location_key) do update
    set (name, building_key, address, city, time_zone, phone) = (
      excluded.name, excluded.building_key, excluded.address, excluded.city, excluded.time_zone,
      excluded.phone)
    where (practices.name, practices.address, practices.city, practices.time_zone, practices.phone)
      <> (excluded.name, excluded.address, excluded.city, excluded.time_zone, excluded.phone)`);
  await transaction.execute(sql`analyze practices`);
}
