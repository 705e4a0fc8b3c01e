export const sharing = {
  actions: {
    viewInAr: 'View in AR',
    exportGlb: 'Export GLB',
    shareLink: 'Share link',
    locked: '{{label}}, locked',
  },
  sheet: {
    title: 'Share this build',
    arTitle: 'Share in AR',
    message: 'Anyone with the link can spin it in a browser. No account needed.',
    messageWithAr:
      'Anyone with the link can spin it in a browser and place it in their room. No account needed.',
    unlisted: 'Unlisted · not in Explore',
    lifeSize: 'Opens at life size',
    scale: 'Opens at {{percent, number}}%',
    qrCode: 'QR code of the link',
    copy: 'Copy link',
    copied: 'Link copied',
    copyFailed: "Couldn't copy the link. Try again.",
    shareFailed: "Couldn't open the share sheet. Copy the link instead.",
  },
  revoke: {
    action: 'Turn off this link',
    title: 'Turn off this link?',
    message: 'It stops working for everyone who has it. Sharing again makes a new link.',
    confirm: 'Turn off link',
    cancel: 'Keep link',
    done: 'Link turned off',
  },
  link: {
    opening: 'Opening the link',
    notFoundTitle: 'This link no longer works',
    notFoundMessage:
      'The builder may have turned it off or removed the build. Ask them for a new one.',
    arLocked: 'AR needs a paid plan.',
  },
} as const;
