import type { SharingService } from '~/services/sharing/SharingService';

/** Shows `content` in the dialog of public/index.html, and resolves when it is closed. */
function showShareDialog(content: string): Promise<void> {
  const dialog = document.querySelector<HTMLDialogElement>('#share-sheet');
  const paragraph = dialog?.querySelector('p');
  if (!dialog || !paragraph) {
    throw new Error('public/index.html has no #share-sheet dialog');
  }
  paragraph.textContent = content;
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => resolve();
  });
}

export const previewSharing: SharingService = {
  shareLink: ({ url, title }) => showShareDialog(`${title}\n${url}`),

  async shareFile({ uri, fileName, mimeType }) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
    await showShareDialog(`${fileName}\n${mimeType}`);
  },
};
