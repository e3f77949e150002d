// Must precede the app: `uuid` requires `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';
import './src/main';
