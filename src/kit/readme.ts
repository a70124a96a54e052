import { CATEGORY_NAMES } from '../domain/categories';
import { formatShortKitId, getBuildDate, type KitIdentity } from './identity';
import type { KitManifest, ManifestDocument, ManifestMessage } from './manifest';

export const README_PATH = 'README.txt';

const INTRODUCTION = `This is a Family Kit: important documents and personal messages, put together
with the Hearthfile app. You do not need the app to read them.

Any messages are written out in full below. Each document is one or more
ordinary PDF or picture files in the "documents" folder, and the list below says
which is which. manifest.json holds the same details for computer programs.`;

function formatMessage({ title, recipientLabel, body }: ManifestMessage): string {
  return `${title}\nFor: ${recipientLabel}\n\n${body}`;
}

function formatDocument(document: ManifestDocument): string {
  const fields = [
    ['Category', CATEGORY_NAMES[document.category]],
    ['Where the original is', document.originalLocation],
    ['Expiry date', document.expiryDate],
    ['Notes', document.notes],
    ...document.pages.map((page) => ['File', page.path]),
  ];
  const lines = fields.filter(([, value]) => value).map(([label, value]) => `${label}: ${value}`);
  return [document.title, ...lines].join('\n');
}

function formatSection(heading: string, items: string[]): string {
  if (items.length === 0) return '';
  return `\n\n${heading}\n${'='.repeat(heading.length)}\n\n${items.join('\n\n----\n\n')}\n`;
}

/** Returns the contents of the kit as plain text, for a reader who has no app. */
export function formatReadme(identity: KitIdentity, manifest: KitManifest): string {
  return [
    `${identity.vaultName}\n`,
    `Kit ${formatShortKitId(identity.kitId)}, built ${getBuildDate(identity.builtAt)}\n\n`,
    `${INTRODUCTION}\n`,
    formatSection('MESSAGES', manifest.messages.map(formatMessage)),
    formatSection('DOCUMENTS', manifest.documents.map(formatDocument)),
  ].join('');
}
