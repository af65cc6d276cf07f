import type { Message, NewStaffMember } from '@portal/domain';
import { ALLERGY_DESK_MEMBER, DESK_MEMBER } from './accounts';
import { type DemoChart, LEO, MAYA, MAYA_AT_HUDSON_ALLERGY, RAMON } from './family';

export interface DemoMessage extends Pick<Message, 'sender' | 'body'> {
  daysAgo: number;
  time: string;
  isUnread?: boolean;
}

export interface DemoConversation {
  chart: DemoChart;
  staffMember: NewStaffMember;
  messages: DemoMessage[];
}

export const CONVERSATIONS: DemoConversation[] = [
  {
    chart: MAYA_AT_HUDSON_ALLERGY,
    staffMember: ALLERGY_DESK_MEMBER,
    messages: [
      {
        sender: 'patient',
        daysAgo: 35,
        time: '09:12',
        body: 'Maya’s school needs a copy of her allergy action plan. Could you send them one?',
      },
      {
        sender: 'staff',
        daysAgo: 35,
        time: '11:40',
        body: 'Of course. Dr. Marchetti signed it this morning, and we faxed it to the school nurse.',
      },
      { sender: 'patient', daysAgo: 35, time: '12:05', body: 'They have it. Thank you!' },
      { sender: 'staff', daysAgo: 35, time: '12:20', body: 'You’re welcome.' },
    ],
  },
  {
    chart: RAMON,
    staffMember: DESK_MEMBER,
    messages: [
      {
        sender: 'patient',
        daysAgo: 7,
        time: '08:31',
        body: 'My father has five days of his blood pressure pills left. Can he get a refill?',
      },
      {
        sender: 'staff',
        daysAgo: 7,
        time: '10:02',
        body: 'Dr. Zhang sent a 90-day refill to your usual pharmacy. It should be ready after 3 PM.',
      },
    ],
  },
  {
    chart: MAYA,
    staffMember: DESK_MEMBER,
    messages: [
      {
        sender: 'staff',
        daysAgo: 12,
        time: '10:15',
        body: 'Hi Elena, Dr. Osei asked us to check on Maya. How is her ear?',
      },
      {
        sender: 'patient',
        daysAgo: 12,
        time: '10:48',
        body: 'Much better, thanks. No fever since yesterday, and she slept through the night.',
      },
      {
        sender: 'patient',
        daysAgo: 1,
        time: '14:26',
        body: 'Should we bring anything to her follow-up?',
      },
      {
        sender: 'staff',
        daysAgo: 1,
        time: '15:03',
        body: 'Just her insurance card. Check in from the app when you arrive, and we’ll message you when the room is ready.',
        isUnread: true,
      },
    ],
  },
  {
    chart: LEO,
    staffMember: DESK_MEMBER,
    messages: [
      {
        sender: 'patient',
        daysAgo: 1,
        time: '18:44',
        body: 'Could I pick up a copy of Leo’s vaccination record this week?',
        isUnread: true,
      },
    ],
  },
];
