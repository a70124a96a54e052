import type { CategoryId } from '../../src/domain/categories';
import type { DocumentForm } from '../../src/domain/documents';
import type { UnlockedVault } from '../../src/domain/vaults';
import type { Platform } from '../../src/platform';
import { purchasePlan } from '../../src/services/plans/purchases';
import { createVault } from '../../src/services/vaults/manageVaults';
import { addCalendarDays, toCalendarDate } from '../../src/utils/dates';
import { addDocument, addMessage } from './addRecords';
import { createSamplePdf } from './samplePdf';

interface SampleDocument extends Partial<DocumentForm> {
  title: string;
  category: CategoryId;
  daysToExpiry?: number;
}

const SAMPLE_DOCUMENTS: SampleDocument[] = [
  {
    title: 'Passport',
    category: 'identity',
    daysToExpiry: 20,
    originalLocation: 'Bureau, left drawer',
  },
  { title: 'Driving licence', category: 'identity', daysToExpiry: 28 },
  { title: 'Birth certificate', category: 'identity' },
  { title: 'Marriage certificate', category: 'identity' },
  { title: 'Current account', category: 'financial', reviewIntervalMonths: 12 },
  { title: 'Teachers’ pension', category: 'financial', notes: 'Paid on the 28th of each month.' },
  { title: 'Savings bonds', category: 'financial' },
  { title: 'House deeds', category: 'property', originalLocation: 'With my solicitor' },
  { title: 'Car logbook', category: 'property' },
  { title: 'Car insurance', category: 'insurance', daysToExpiry: -5 },
  { title: 'Home insurance', category: 'insurance', daysToExpiry: 190 },
  { title: 'Life policy', category: 'insurance' },
  { title: 'Medication list', category: 'medical', reviewIntervalMonths: 6 },
  { title: 'Organ donation wishes', category: 'medical' },
  {
    title: 'Last will',
    category: 'legal',
    originalLocation: 'With my solicitor',
    reviewIntervalMonths: 12,
  },
  { title: 'Power of attorney', category: 'legal', originalLocation: 'Study, top drawer' },
  { title: 'Letter of wishes', category: 'legal' },
  { title: 'People to tell', category: 'personal' },
];

const SAMPLE_MESSAGES = [
  {
    recipientLabel: 'Anna',
    title: 'Read this first',
    body: 'My love, it is all in here, and none of it is urgent. Make some tea first.\n\nThe will is under Legal, and the spare keys are on the hook in the pantry.',
  },
  {
    recipientLabel: 'Tom',
    title: 'About the garden',
    body: 'Prune the roses in February, harder than you dare. They will thank you.',
  },
];

const LARGE_VAULT_DOCUMENT_COUNT = 2000;

function addSampleDocument(
  platform: Platform,
  vault: UnlockedVault,
  { daysToExpiry, ...form }: SampleDocument,
): Promise<string> {
  const today = toCalendarDate(platform.clock.getNow());
  const expiryDate = daysToExpiry === undefined ? null : addCalendarDays(today, daysToExpiry);
  return addDocument(
    platform,
    vault,
    [{ name: 'sample.pdf', bytes: createSamplePdf(form.title, 2) }],
    { ...form, expiryDate },
  );
}

export async function createSampleVault(platform: Platform): Promise<UnlockedVault> {
  await purchasePlan(platform, 'lifetime');
  const vault = await createVault(platform, { name: 'Margaret’s papers' });
  for (const sampleDocument of SAMPLE_DOCUMENTS)
    await addSampleDocument(platform, vault, sampleDocument);
  for (const message of SAMPLE_MESSAGES) await addMessage(platform, vault, message);
  return vault;
}

export async function createLargeVault(platform: Platform): Promise<UnlockedVault> {
  await purchasePlan(platform, 'lifetime');
  const vault = await createVault(platform, { name: 'A lifetime of papers' });
  const repeatCount = Math.ceil(LARGE_VAULT_DOCUMENT_COUNT / SAMPLE_DOCUMENTS.length);
  const templates = Array.from({ length: repeatCount }, () => SAMPLE_DOCUMENTS).flat();
  for (const [index, template] of templates.slice(0, LARGE_VAULT_DOCUMENT_COUNT).entries()) {
    const notes =
      `Reference ${index * 7919}. Ask Renée at the branch before changing anything. `.repeat(
        1 + (index % 8),
      );
    await addSampleDocument(platform, vault, {
      ...template,
      title: `${template.title} ${index + 1}`,
      notes,
    });
  }
  return vault;
}
