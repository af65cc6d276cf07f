/** A state that spans two zones is listed under the zone of most of its population. */
const STATES_BY_TIME_ZONE = {
  'America/New_York': 'CT DC DE FL GA IN KY MA MD ME MI NC NH NJ NY OH PA RI SC VA VT WV',
  'America/Chicago': 'AL AR IA IL KS LA MN MO MS ND NE OK SD TN TX WI',
  'America/Denver': 'CO ID MT NM UT WY',
  'America/Phoenix': 'AZ',
  'America/Los_Angeles': 'CA NV OR WA',
  'America/Anchorage': 'AK',
  'America/Puerto_Rico': 'PR VI',
  'Pacific/Honolulu': 'HI',
  'Pacific/Guam': 'GU MP',
  'Pacific/Pago_Pago': 'AS',
};

export const TIME_ZONES_BY_STATE: ReadonlyMap<string, string> = new Map(
  Object.entries(STATES_BY_TIME_ZONE).flatMap(([timeZone, states]) =>
    states.split(' ').map((state) => [state, timeZone]),
  ),
);
