import { createMemberIdSchema, type SharedDetails } from '@portal/domain';
import * as v from 'valibot';

export type Section = keyof SharedDetails;

/** The sections to apply to one patient, and that patient's own member ID. */
export interface Choice extends Record<Section, boolean> {
  memberId: string;
}

export interface ChoiceValues {
  /** In the order of the form's patients. */
  choices: Choice[];
}

export const EMPTY_CHOICE: Choice = { address: false, insurance: false, memberId: '' };

export function createChoicesSchema({ insurance }: SharedDetails) {
  const memberIdSchema = createMemberIdSchema(insurance?.insurer);
  return v.object({
    choices: v.array(
      v.variant('insurance', [
        v.object({ address: v.boolean(), insurance: v.literal(true), memberId: memberIdSchema }),
        v.object({ address: v.boolean(), insurance: v.literal(false), memberId: v.string() }),
      ]),
    ),
  });
}

export function hasChosenSection(choice: Choice | undefined): choice is Choice {
  return choice !== undefined && (choice.address || choice.insurance);
}
