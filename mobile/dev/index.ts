import { Platform } from 'react-native';

// `require` evaluates only the chosen entry. Device modules throw when a browser evaluates them.
if (Platform.OS === 'web') {
  require('./preview/previewEntry');
} else {
  require('./phoneEntry');
}
