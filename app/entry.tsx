import type { ReactElement } from 'react';
import { Editor } from '@/components/editor/Editor';

export default function EntryRoute(): ReactElement {
  return <Editor />;
}
