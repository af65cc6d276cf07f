import { ACCESS_CASES } from '../access/access-cases';
import { createVictim, getRightfulCaller } from '../access/victim';
import { listIds } from '../support/responses';

async function listVictimIds({ clinic, account, manager, patientId, threadId }) {
  const appointments = await clinic.staff.get(`/staff/appointments?patientId=${patientId}`);
  const documents = await clinic.staff.get('/staff/documents');
  const users = [account.session.user, manager.session.user];
  const items = [clinic.provider, ...users, ...appointments.items, ...documents.items];
  return [patientId, threadId, clinic.practiceId, ...listIds(items)];
}

async function isSignedIn({ account, manager }) {
  const responses = await Promise.all([
    account.send('GET', '/patients'),
    manager.send('GET', '/staff/keys'),
  ]);
  return responses.every(({ status }) => status === 200);
}

/** Builds valid requests from the access cases, which exist for every operation. */
export async function createRequestSource(api) {
  const foreignIds = await listVictimIds(await createVictim(api));
  let victim;
  let ownIds;

  async function replaceVictim() {
    victim = await createVictim(api);
    ownIds = await listVictimIds(victim);
  }

  return {
    replaceVictim,
    listKnownIds: () => [...ownIds, ...foreignIds],
    async buildValidRequest({ name }) {
      // All requests share one address, whose failed guesses would block the sign-in handlers.
      await api.queryRows('delete from rate_limits');
      if (!victim || !(await isSignedIn(victim))) await replaceVictim();
      try {
        return await ACCESS_CASES[name].buildRequest(victim);
      } catch {
        // An earlier request changed what the case relies on, such as the victim's password.
        await replaceVictim();
        return ACCESS_CASES[name].buildRequest(victim);
      }
    },
    getCaller(operation, callerName) {
      const callers = {
        account: victim.account,
        manager: victim.manager,
        key: victim.clinic.staff,
        invalidToken: api.createClient({ token: victim.account.token.slice(0, -5) }),
      };
      return callers[callerName] ?? getRightfulCaller(victim, operation);
    },
  };
}
