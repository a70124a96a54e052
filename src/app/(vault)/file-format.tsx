import type { ReactNode } from 'react';

import { Article } from '../../components/settings/Article';
import { FORMAT_SECTIONS } from '../../kit/formatDocument';

export default function FileFormatScreen(): ReactNode {
  return <Article title="File format" sections={FORMAT_SECTIONS} />;
}
