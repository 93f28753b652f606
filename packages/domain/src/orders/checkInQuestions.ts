export const CHECK_IN_QUESTION_KEYS = [
  'sideEffects',
  'missedDoses',
  'newMedicines',
  'newConditions',
  'pregnancy',
  'plannedSurgery',
] as const;
export type CheckInQuestionKey = (typeof CHECK_IN_QUESTION_KEYS)[number];

export interface CheckInQuestion {
  /** The row heading in a summary of the answers. */
  label: string;
  text: string;
  unansweredMessage: string;
  /** The label of the details field, and its error when it is empty. */
  detailsPrompt: string;
}

export const CHECK_IN_QUESTIONS: Record<CheckInQuestionKey, CheckInQuestion> = {
  sideEffects: {
    label: 'Side effects',
    text: 'Have you had any side effects since your last order?',
    unansweredMessage: "Tell us if you've had side effects",
    detailsPrompt: 'Describe your side effects',
  },
  missedDoses: {
    label: 'Missed doses',
    text: 'Have you missed any doses?',
    unansweredMessage: "Tell us if you've missed any doses",
    detailsPrompt: 'Tell us how many doses you missed, and when',
  },
  newMedicines: {
    label: 'New medicines',
    text: 'Have you started any new medicines?',
    unansweredMessage: 'Tell us if you take any new medicines',
    detailsPrompt: 'List your new medicines',
  },
  newConditions: {
    label: 'New conditions or allergies',
    text: 'Do you have any new conditions or allergies?',
    unansweredMessage: 'Tell us if you have new conditions or allergies',
    detailsPrompt: 'Describe your new conditions or allergies',
  },
  pregnancy: {
    label: 'Pregnancy or breastfeeding',
    text: 'Are you pregnant, planning a pregnancy or breastfeeding?',
    unansweredMessage: "Tell us if you're pregnant or breastfeeding",
    detailsPrompt: 'Tell us which: pregnant, planning or breastfeeding',
  },
  plannedSurgery: {
    label: 'Planned surgery',
    text: 'Do you have any surgery planned?',
    unansweredMessage: 'Tell us if you have surgery planned',
    detailsPrompt: 'Tell us what surgery is planned, and when',
  },
};
