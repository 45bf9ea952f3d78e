// The entry point of debug builds: the native adapters, plus sample data and a simulated probe.
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import {createApp} from '../../App/App';
import {createNativeServices, nativeViews} from '../../App/Services/Native';
import {name as appName} from '../../app.json';
import {addSimulatedProbe} from '../Probe/addSimulatedProbe';
import {withSampleData} from '../SampleData/withSampleData';
import {consoleCrashReporter} from './ConsoleCrashReporter';
import {getDevApiUrl} from './DevApiUrl';

const nativeServices = createNativeServices(getDevApiUrl());
const simulatedProbe = addSimulatedProbe(nativeServices.probeClient, nativeServices.runClock);

const {App, store} = createApp(
  {
    ...nativeServices,
    crashReporter: consoleCrashReporter,
    probeClient: simulatedProbe.probeClient,
    sqlDriver: withSampleData(nativeServices.sqlDriver, nativeServices.sessionStore),
  },
  nativeViews,
);
simulatedProbe.followWizard(store);

AppRegistry.registerComponent(appName, () => App);
