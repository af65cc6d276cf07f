import * as v from 'valibot';

export const ReachabilitySchema = v.pipe(
  v.picklist(['reachable', 'no_channel', 'no_account', 'deceased']),
  v.description('`no_channel`: no account with access has a push device or a verified e-mail.'),
);
export type Reachability = v.InferOutput<typeof ReachabilitySchema>;
