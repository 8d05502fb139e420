import 'react-native-get-random-values';
import 'intl-pluralrules';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/app/App';
import { createAppRuntime } from './src/app/createAppRuntime';
import { createNativeServices } from './src/native/createNativeServices';

// Created outside React, because a notification action can start the process with no UI.
const runtime = createAppRuntime(createNativeServices());

function Root() {
  return <App runtime={runtime} />;
}

AppRegistry.registerComponent(appName, () => Root);
