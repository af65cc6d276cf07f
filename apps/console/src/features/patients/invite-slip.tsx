import {
  type Chart,
  findEmergencyNumbers,
  formatInviteCode,
  getFullName,
  type Invite,
} from '@portal/domain';
import { QRCodeSVG } from 'qrcode.react';
import { useStaff } from '../../session/staff-context';
import { useDateFormatter } from '../../wording/use-date-formatter';
import classes from './invite-slip.module.css';
import { RELATIONSHIP_LABELS } from './relationship-labels';

/** The margin that the QR code standard requires, in modules. */
const QUIET_ZONE_SIZE = 4;

export interface InviteSlipProps {
  chart: Chart;
  invite: Invite;
}

/** A slip can be mislaid, so it holds no birth date or record number. */
export function InviteSlip({ chart, invite }: InviteSlipProps) {
  const { practice } = useStaff().profile;
  const { formatDate, formatTime } = useDateFormatter();
  const appUrl = new URL('.', invite.url).href;
  const emergencyContact =
    findEmergencyNumbers(practice.country)?.emergency ?? 'your local emergency services';

  return (
    <article aria-label="Invite slip" className={classes.slip}>
      <p className={classes.practice}>{practice.name}</p>
      <h3 className={classes.title}>Patient Portal invite for {getFullName(chart)}</h3>
      <p>Request visits, check in and message us from your phone.</p>
      <div className={classes.invite}>
        <QRCodeSVG
          value={invite.url}
          size={168}
          level="M"
          marginSize={QUIET_ZONE_SIZE}
          title="QR code that opens Create account"
        />
        <div>
          <p>Your invite code</p>
          <code className={classes.code}>{formatInviteCode(invite.code)}</code>
          <p>
            Works once, until {formatDate(invite.expiresAt)} at {formatTime(invite.expiresAt)}
          </p>
          <p>For: {RELATIONSHIP_LABELS[invite.relationship]}</p>
        </div>
      </div>
      <ol className={classes.steps}>
        <li>
          Point your phone’s camera at the square, or go to <strong>{appUrl}</strong> and choose{' '}
          <strong>Create account</strong>.
        </li>
        <li>Enter your e-mail and choose a password.</li>
        <li>Type the code above, unless it is already filled in.</li>
      </ol>
      <p>
        Already have an account? Sign in, tap the name at the top and choose{' '}
        <strong>Add patient</strong>.
      </p>
      <div className={classes.notices}>
        <p>
          Keep this code private. If you lose it or need help, call{' '}
          <span className={classes.phone}>{practice.phone}</span>.
        </p>
        <p>
          <strong>The app is not for emergencies.</strong> In an emergency, call {emergencyContact}.
        </p>
      </div>
    </article>
  );
}
