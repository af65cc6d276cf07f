import {
  type Chart,
  DATE_LOCALES,
  findEmergencyNumbers,
  formatInviteCode,
  getFullName,
  type Invite,
  type Language,
  LANGUAGES,
} from '@portal/domain';
import { QRCodeSVG } from 'qrcode.react';
import { useStaff } from '../../../session/staff-context';
import classes from './invite-slip.module.css';
import type { SlipLanguage } from './slip-language-control';
import { SLIP_WORDING } from './slip-wording';

/** The margin that the QR code standard requires, in modules. */
const QUIET_ZONE_SIZE = 4;

interface SectionProps {
  invite: Invite;
  language: Language;
}

function InviteTerms({ invite, language }: SectionProps) {
  const { timeZone } = useStaff().profile.practice;
  const wording = SLIP_WORDING[language];
  const expiry = new Date(invite.expiresAt);
  const date = expiry.toLocaleDateString(DATE_LOCALES[language], { dateStyle: 'medium', timeZone });
  const time = expiry.toLocaleTimeString(DATE_LOCALES[language], { timeStyle: 'short', timeZone });
  return (
    <div lang={language} className={classes.translation}>
      <p>{wording.formatExpiry(date, time)}</p>
      <p>
        {wording.holderLabel}: {wording.holders[invite.relationship]}
      </p>
    </div>
  );
}

function Instructions({ invite, language }: SectionProps) {
  const { practice } = useStaff().profile;
  const wording = SLIP_WORDING[language];
  return (
    <div lang={language}>
      <ol className={classes.steps}>{wording.renderSteps(new URL('.', invite.url).href)}</ol>
      <p>{wording.existingAccount}</p>
      <div className={classes.notices}>
        <p>{wording.renderHelp(<span className={classes.phone}>{practice.phone}</span>)}</p>
        <p>{wording.renderEmergency(findEmergencyNumbers(practice.country)?.emergency)}</p>
      </div>
    </div>
  );
}

export interface InviteSlipProps {
  chart: Chart;
  invite: Invite;
  slipLanguage: SlipLanguage;
}

/** A slip can be mislaid, so it holds no birth date or record number. */
export function InviteSlip({ chart, invite, slipLanguage }: InviteSlipProps) {
  const { practice } = useStaff().profile;
  const languages = slipLanguage === 'both' ? LANGUAGES : [slipLanguage];

  return (
    <article aria-label="Invite slip" className={classes.slip} data-language={slipLanguage}>
      <p className={classes.practice}>{practice.name}</p>
      {languages.map((language) => (
        <div key={language} lang={language} className={classes.translation}>
          <h3 className={classes.title}>
            {SLIP_WORDING[language].formatTitle(getFullName(chart))}
          </h3>
          <p>{SLIP_WORDING[language].tagline}</p>
        </div>
      ))}
      <div className={classes.invite}>
        <QRCodeSVG
          value={invite.url}
          size={168}
          level="M"
          marginSize={QUIET_ZONE_SIZE}
          title="QR code that opens Create account"
        />
        <div>
          {languages.map((language) => (
            <p key={language} lang={language}>
              {SLIP_WORDING[language].codeLabel}
            </p>
          ))}
          <code className={classes.code}>{formatInviteCode(invite.code)}</code>
          {languages.map((language) => (
            <InviteTerms key={language} invite={invite} language={language} />
          ))}
        </div>
      </div>
      <div className={classes.columns}>
        {languages.map((language) => (
          <Instructions key={language} invite={invite} language={language} />
        ))}
      </div>
    </article>
  );
}
