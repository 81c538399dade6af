// First, because zod decides as each schema is made.
import './withoutEval';
import { AppRegistry, type RootTag } from 'react-native';
import { registerSW } from 'virtual:pwa-register';
import { App } from '../App';
import { showToast } from '../src/store/device/toasts';
import { pressTogglesWithSpace } from './pressTogglesWithSpace';

AppRegistry.registerComponent('App', () => App);
// react-native-web takes an element where the phone takes a numeric tag.
const rootTag = document.getElementById('root') as unknown as RootTag;
AppRegistry.runApplication('App', { rootTag, initialProps: {} });

pressTogglesWithSpace();
registerSW({
  // By default the page would reload by itself, even under a half-typed form.
  onNeedReload: () =>
    showToast('A new version is ready', { label: 'Reload', onPress: () => location.reload() }),
});
