import type { CategoryId } from '../../domain/categories';

export type Situation = 'death' | 'incapacity';

export interface Advice {
  title: string;
  text: string;
  /** Where the relevant documents are usually kept. */
  categories: CategoryId[];
}

export const SITUATION_OPTIONS = [
  { value: 'death', label: 'After a death' },
  { value: 'incapacity', label: 'When someone can’t manage their affairs' },
] as const;

export const ADVICE: Record<Situation, Advice[]> = {
  death: [
    {
      title: 'Call a doctor',
      text: 'A doctor or the emergency services must confirm the death. Any wish to donate organs needs to be passed on straight away.',
      categories: ['medical'],
    },
    {
      title: 'Look after people and the home',
      text: 'Let close family know. Make sure dependants and pets are cared for, and that the home is locked.',
      categories: ['personal', 'property'],
    },
    {
      title: 'Read the will early',
      text: 'It names who takes charge and may describe the funeral. If you find the original, don’t remove its staples.',
      categories: ['legal'],
    },
    {
      title: 'Register the death',
      text: 'The funeral director may help. Ask for several certified copies of the certificate.',
      categories: ['identity'],
    },
    {
      title: 'Tell banks, pensions and insurers',
      text: 'A power of attorney can no longer be used. Debts are normally paid by the estate, not by relatives.',
      categories: ['financial', 'insurance'],
    },
    {
      title: 'Keep their phone working',
      text: 'Security codes for their accounts may be sent to it for months.',
      categories: ['digital'],
    },
  ],
  incapacity: [
    {
      title: 'Start with what they want',
      text: 'Let them make every decision that they still can.',
      categories: ['personal'],
    },
    {
      title: 'Talk to the care team',
      text: 'Bring their list of medicines, their wishes about treatment and any power of attorney for health.',
      categories: ['medical', 'legal'],
    },
    {
      title: 'Check who may handle money',
      text: 'That needs its own power of attorney, which may have to be registered. Without one, a court may need to appoint someone.',
      categories: ['legal'],
    },
    {
      title: 'Keep things running',
      text: 'Act in their interest, keep their money apart from yours and note what you spend.',
      categories: ['financial', 'insurance', 'property'],
    },
  ],
};
