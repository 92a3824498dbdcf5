import './platform/polyfills';

import {AppRegistry, I18nManager} from 'react-native';
import Config from 'react-native-config';

import {App} from './App';
import {name} from './app.json';
import {checkedApiUrl} from './platform/apiUrl';
import {createServices} from './platform/services';

// The swap follows the direction that the app was launched in, and would be wrong after a change of language.
I18nManager.swapLeftAndRightInRTL(false);

/* global __DEV__ */
const services = createServices(checkedApiUrl(Config.API_URL, {release: !__DEV__}));

AppRegistry.registerComponent(name, () => () => <App services={services} />);
