export const moderation = {
  title: 'Moderation queue',
  segments: {
    label: 'Builds',
    open: 'Open',
    openCount: 'Open {{count, number}}',
    hidden: 'Hidden',
  },
  reportCount_zero: 'No reports',
  reportCount_one: '{{count, number}} report',
  reportCount_other: '{{count, number}} reports',
  inspectHint: 'Opens the model and its photos',
  hideLabel: 'Hide build, {{title}}',
  unhideLabel: 'Unhide, {{title}}',
  dismiss: {
    action: 'Dismiss',
    label: 'Dismiss, {{title}}',
    title_one: 'Dismiss this report?',
    title_other: 'Dismiss {{count, number}} reports?',
    message: '“{{title}}” stays as it is and leaves the queue. It can be reported again.',
    done_one: 'Report dismissed',
    done_other: 'Reports dismissed',
  },
  empty: {
    open: { title: 'All clear', message: 'No reports are waiting.' },
    hidden: {
      title: 'No hidden builds',
      message: 'Builds that a moderator hides are listed here, and can be unhidden.',
    },
    action: 'Check again',
  },
  offline: 'Reconnect to review reports.',
} as const;
