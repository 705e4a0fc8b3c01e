export const library = {
  search: {
    open: 'Search and filter',
    placeholder: 'Search your builds',
  },
  allBuilds: 'All',
  sort: {
    title: 'Sort by',
    label: 'Sort by, {{order}}',
    orders: {
      newest: 'Newest',
      oldest: 'Oldest',
      title: 'Title A–Z',
      mostPieces: 'Most pieces',
      fewestPieces: 'Fewest pieces',
    },
  },
  tile: {
    timeLeft: 'About {{duration}}',
    incompleteUpload: 'Waiting for photos',
  },
  selection: {
    start: 'Select builds',
    count: '{{count, number}} selected',
    selectAll: 'Select all',
    clear: 'Clear',
  },
  empty: {
    library: {
      title: 'Your shelf is empty',
      message: 'Take a few photos of a build, and it turns up here as a 3D model.',
      action: 'Capture a build',
    },
    collection: {
      title: 'Nothing in here yet',
      message: 'Choose the builds that belong in this collection.',
      action: 'Add builds',
    },
    unsorted: {
      title: 'All sorted',
      message: 'Every build is in a collection.',
      action: 'Show all builds',
    },
    search: {
      title: 'No matches',
      message: 'Try the start of a title, a theme or a set number.',
      action: 'Clear filters',
    },
  },
  collection: {
    newTitle: 'New collection',
    editTitle: 'Edit collection',
    created: 'Collection created',
    saved: 'Collection saved',
    openPage: 'View public page',
    addTo: 'Add to {{name}}',
    namePlaceholder: 'For example, Living room shelf',
    visibilityLabel: 'Who can see it',
    audiences: { private: 'Only you see it', public: 'On your profile' },
    visibilityDescriptions: {
      private: 'Only you see this collection. Builds you publish from it still appear in Explore.',
      public: 'Shown on your profile with its published builds.',
    },
    notFound: {
      title: 'Collection not found',
      message: 'It has been deleted. Its builds are in Unsorted.',
    },
    delete: {
      action: 'Delete collection',
      title: 'Delete “{{name}}”?',
      note_zero: 'It has no builds.',
      note_one: 'Its build moves to Unsorted.',
      note_other: 'Its {{count, number}} builds move to Unsorted.',
      done: 'Collection deleted',
    },
  },
} as const;
