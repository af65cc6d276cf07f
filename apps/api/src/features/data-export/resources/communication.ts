import type { Communication } from '@medplum/fhirtypes';
import type { Message } from '@portal/domain';
import type { ChartScope } from '../../../access/scopes';
import { buildIdentity, buildReference } from '../references';
import type { Identified } from '../serialize-bundle';

export function buildCommunication(
  { chartId, practiceId, actor }: ChartScope,
  message: Message,
): Identified<Communication> {
  const patient = buildReference('Patient', chartId);
  const practice = buildReference('Organization', practiceId, message.staffName ?? undefined);
  const isOwnMessage = message.senderAccountId === actor.id;
  const accountHolder = {
    display: isOwnMessage ? 'The person who downloaded this file' : 'Another person with access',
  };
  return {
    ...buildIdentity('Communication', `${message.threadId}.${message.sequence}`),
    status: 'completed',
    subject: patient,
    sent: message.sentAt,
    ...(message.sender === 'staff'
      ? { sender: practice, recipient: [patient] }
      : { sender: accountHolder, recipient: [practice] }),
    payload: [{ contentString: message.body }],
  };
}
