// First, because uuid needs `crypto.getRandomValues` and Hermes has none.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
// Android can deliver a notification's tap before any screen exists.
import './src/utils/platform/push';

AppRegistry.registerComponent(name, () => App);
