import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';

import type { DraftEditor } from '../hooks/use-draft-editor';

export function SaveFailureBanner({ editor }: { editor: DraftEditor }): ReactElement | null {
  if (editor.saveStatus !== 'failed') return null;
  return (
    <Banner
      tone="error"
      title="Draft not saved"
      message="The phone may be out of space. Leaving now loses your changes."
      action={{ label: 'Save again', onPress: () => void editor.updateDraft({}) }}
    />
  );
}
