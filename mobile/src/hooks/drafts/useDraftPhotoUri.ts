import { useEffect, useState } from 'react';

import { useServices } from '~/contexts/ServicesContext';
import type { DraftPhoto } from '~/store/drafts/Draft';

/** Null without a photo, and until its URI has been resolved. */
export function useDraftPhotoUri(photo: DraftPhoto | undefined): string | null {
  const { crashReporting, files } = useServices();
  const [file, setFile] = useState<{ name: string; uri: string } | null>(null);
  const name = photo?.fileName;

  useEffect(() => {
    let isCurrent = true;
    if (name !== undefined) {
      files.documents
        .getUri(name)
        .then((uri) => isCurrent && setFile({ name, uri }))
        .catch((error) => isCurrent && crashReporting.reportError(error));
    }
    return () => {
      isCurrent = false;
    };
  }, [crashReporting, files, name]);

  return file && file.name === name ? file.uri : null;
}
