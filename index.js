// First, because uuid needs `crypto.getRandomValues` and Hermes has none.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { checkForAlerts } from './src/store/alerts/checkForAlerts';
import { backgroundRefresh } from './src/utils/platform/backgroundRefresh';
// Android can deliver a notification's tap before any screen exists.
import './src/utils/platform/push';

AppRegistry.registerComponent(name, () => App);
backgroundRefresh.onWake(checkForAlerts);
