import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '~/contexts/ServicesContext';
import { useReportFailure } from '~/hooks/useReportFailure';
import { useDeleteAvatarMutation, useUploadAvatarMutation } from '~/store/api';

/** The size that the server stores. */
const AVATAR_SIDE_PX = 512;

type AvatarChange = { url: string; bytes: Uint8Array<ArrayBuffer> } | { url: null };

export interface AvatarDraft {
  /** The picked photo, else the saved one. */
  url: string | null;
  hasChanged: boolean;
  isPicking: boolean;
  pickAvatar: () => Promise<void>;
  removeAvatar: () => void;
  /** Sends the change, if there is one. */
  saveAvatar: () => Promise<void>;
}

function toJpegDataUrl(bytes: Uint8Array): string {
  const binaryText = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  return `data:image/jpeg;base64,${btoa(binaryText)}`;
}

/** Holds a picked or removed avatar on the phone until the form is saved. */
export function useAvatarDraft(savedUrl: string | null): AvatarDraft {
  const { t } = useTranslation('profile');
  const { photos } = useServices();
  const reportFailure = useReportFailure();
  const [uploadAvatar] = useUploadAvatarMutation();
  const [deleteAvatar] = useDeleteAvatarMutation();
  const [change, setChange] = useState<AvatarChange | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const url = change ? change.url : savedUrl;

  async function pickAvatar(): Promise<void> {
    setIsPicking(true);
    try {
      const source = await photos.pickSquarePhoto();
      if (source) {
        const { bytes } = await photos.convertToJpeg(source, AVATAR_SIDE_PX);
        setChange({ url: toJpegDataUrl(bytes), bytes });
      }
    } catch (error) {
      reportFailure(error, t('avatar.unreadable'));
    }
    setIsPicking(false);
  }

  async function saveAvatar(): Promise<void> {
    if (change) {
      await (change.url === null ? deleteAvatar() : uploadAvatar({ body: change.bytes })).unwrap();
    }
  }

  return {
    url,
    hasChanged: url !== savedUrl,
    isPicking,
    pickAvatar,
    removeAvatar: () => setChange({ url: null }),
    saveAvatar,
  };
}
