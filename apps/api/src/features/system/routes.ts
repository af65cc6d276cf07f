import { sql } from 'drizzle-orm';
import * as v from 'valibot';
import { publicAccess } from '../../access/policy';
import { ApiError } from '../../http/api-error';
import { defineRoute } from '../../http/route';

export const systemRoutes = [
  defineRoute({
    method: 'GET',
    path: '/health',
    summary: 'Check that the API can serve requests',
    access: publicAccess,
    response: v.object({ status: v.string() }),
    async handle({ db }) {
      await db.execute(sql`select 1`).catch(() => {
        throw new ApiError('unavailable', 'The database is unreachable.');
      });
      return { status: 'ok' };
    },
  }),
];
