import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Laptop from 'lucide-react-native/icons/laptop';
import Scale from 'lucide-react-native/icons/scale';
import Umbrella from 'lucide-react-native/icons/umbrella';

import type { CategoryId } from '../../domain/categories';

export const CATEGORY_ICONS: Record<CategoryId, LucideIcon> = {
  identity: IdCard,
  financial: Landmark,
  property: House,
  insurance: Umbrella,
  medical: HeartPulse,
  legal: Scale,
  digital: Laptop,
  personal: Heart,
};

export const CATEGORY_HINTS: Record<CategoryId, string> = {
  identity: 'Passport, birth and marriage certificates, driving licence, citizenship papers.',
  financial:
    'Bank accounts, pensions, savings, loans, regular payments and your latest tax return.',
  property: 'Deeds or lease, mortgage, vehicle papers, and where any safe or its key is.',
  insurance: 'Life, health, home and car policies, with their numbers and who to call.',
  medical: 'Your medicines, allergies and doctors, and your wishes about treatment and donation.',
  legal: 'Your will, powers of attorney, any trusts and your solicitor’s details.',
  digital:
    'A list of your accounts and subscriptions, how to reach your password manager, and what you want done with each.',
  personal: 'Who to tell, funeral wishes, care for dependants and pets, and letters.',
};
