import type { ReactNode } from 'react';

import { Article } from '../../components/settings/Article';
import type { FormatSection } from '../../kit/formatDocument';

function createSection(heading: string, ...items: string[]): FormatSection {
  return { heading, blocks: [{ kind: 'list', items }] };
}

const PRIVACY_SECTIONS = [
  createSection(
    'We collect nothing',
    'There is no account, advertising, analytics or profiling, and nothing is sold.',
    'We can’t see or unlock your documents, and we can’t recover a lost key.',
  ),
  createSection(
    'Encrypted on this phone',
    'Every page, title and note, where each original is kept, your messages, unsaved forms and the key on your latest card.',
    'The keys are held in the phone’s secure storage. Hearthfile reads them only after you unlock.',
  ),
  createSection(
    'Not encrypted on this phone',
    'The names of your vaults and of any kits you keep.',
    'Each document’s category, expiry date, review interval, file types and sizes, so that reminders work while the vault is locked.',
    'When things were added, changed, reviewed or backed up, and each kit’s ID, dates, size and counts.',
    'Your settings, your plan and its store receipt, and whether your last backup worked.',
    'For a short time, a file on its way in or out. One chosen while the vault is locked is encrypted when you unlock. On Android, a shared copy is removed when you next open or lock the app, once ten minutes have passed.',
  ),
  createSection(
    'What can leave this phone',
    'Whatever you export, print or save. A kit file shows its vault’s name, its ID and its date without the card.',
    'If you buy or restore a plan, the store’s receipt goes to our server to be checked. We don’t keep it.',
    'If you set up, restore or delete a backup, a store token goes to our server to tell us whose it is.',
    'While backup is on, encrypted data goes with that token. We can see how many vaults it has, the size of each part and when it was sent, and nothing inside it. The key on your recovery sheet is never sent.',
    'An iPhone’s own backup includes Hearthfile’s data as described above, the unencrypted details too. Android’s backup includes none of it.',
  ),
  createSection(
    'How long we keep a backup',
    'Until you delete it. Parts of an upload that never finished are removed after 30 days.',
    'To delete it, open Settings, then Encrypted backup, and choose “Delete the backup”.',
    'To remove everything from this phone, choose “Erase everything” in Settings.',
  ),
];

export default function PrivacyScreen(): ReactNode {
  return <Article title="Privacy" sections={PRIVACY_SECTIONS} />;
}
