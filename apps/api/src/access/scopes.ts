import type { ActorKind, Role } from '@portal/domain';
import type { Sealed } from './seal';

// A scope is proof of a passed access check. Every query on patient data takes one.

export interface Actor {
  kind: ActorKind;
  id: string;
  /** The name of a staff member or practice key. */
  name?: string;
}

export interface ActorContext {
  actor: Actor;
  /** The time of the request. Every rule and timestamp in it uses this one value. */
  now: Date;
}

/** A signed-in account, without access to any chart. */
export type AccountScope = Sealed<ActorContext & { sessionId: string }>;

/** One chart, for an account that holds it or for staff of its practice. */
export type ChartScope = Sealed<
  ActorContext & {
    chartId: string;
    practiceId: string;
    /** The id under which the caller knows the patient. */
    patientId: string;
    isSubscribed: boolean;
  }
>;

/** Charts that an account holds, oldest grant first. */
export type FamilyScope = Sealed<ActorContext & { charts: ChartScope[]; chartIds: string[] }>;

/** The charts that an account holds for one person. There is at least one. */
export type PatientScope = FamilyScope & { patientId: string };

/** The whole network, for the operator. It gives no access to a chart. */
export type NetworkScope = Sealed<ActorContext & { practiceId: null }>;

/** One practice, for its staff, its keys or the operator. */
export type PracticeScope = Sealed<
  ActorContext & { practiceId: string; role: Role; timeZone: string; isSubscribed: boolean }
>;

/** One practice, for a signed-in staff member. */
export type StaffSessionScope = PracticeScope & { sessionId: string };
