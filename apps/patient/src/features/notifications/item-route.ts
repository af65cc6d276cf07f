import type { PushData } from '@portal/domain';
import type { ScreenName, ScreenParams } from '../../navigation/screen-params';

type ScreenRoute = { [Name in ScreenName]: { name: Name; params: ScreenParams[Name] } }[ScreenName];

export function getItemRoute({ type, id }: PushData): ScreenRoute {
  switch (type) {
    case 'appointment':
      return { name: 'Appointment', params: { appointmentId: id } };
    case 'preregistration':
      return { name: 'Preregistration', params: { appointmentId: id } };
    case 'checkin':
    case 'your_turn':
      return { name: 'CheckIn', params: { appointmentId: id } };
    case 'message':
      return { name: 'Thread', params: { threadId: id } };
    case 'document':
      return { name: 'Document', params: { documentId: id } };
    case 'broadcast':
      return { name: 'Alert', params: { broadcastId: id } };
    case 'grant':
      return { name: 'RecordAccess', params: undefined };
  }
}
