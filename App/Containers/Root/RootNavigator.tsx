import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {useAppSelector} from '../../Stores/Hooks';
import {selectIsSessionExpired} from '../../Stores/Session/Selectors';
import {AddManyScreen} from '../AddManyScreen/AddManyScreen';
import {CameraScreen} from '../CameraScreen/CameraScreen';
import {DeleteAccountScreen} from '../DeleteAccountScreen/DeleteAccountScreen';
import {DeviceScreen} from '../DeviceScreen/DeviceScreen';
import {PasswordResetScreen} from '../PasswordResetScreen/PasswordResetScreen';
import {PhotoViewerScreen} from '../PhotoViewerScreen/PhotoViewerScreen';
import {ProfileEditorScreen} from '../ProfileEditorScreen/ProfileEditorScreen';
import {ProjectDetailScreen} from '../ProjectDetailScreen/ProjectDetailScreen';
import {ProjectEditorScreen} from '../ProjectEditorScreen/ProjectEditorScreen';
import {ProjectsScreen} from '../ProjectsScreen/ProjectsScreen';
import {ReportScreen} from '../ReportScreen/ReportScreen';
import {ReportViewerScreen} from '../ReportViewerScreen/ReportViewerScreen';
import {RunWizardScreen} from '../RunWizard/RunWizardScreen';
import {SettingsScreen} from '../SettingsScreen/SettingsScreen';
import {SignInScreen} from '../SignInScreen/SignInScreen';
import {SyncStatusScreen} from '../SyncStatusScreen/SyncStatusScreen';
import {TapEditorScreen} from '../TapEditorScreen/TapEditorScreen';
import type {RouteParams} from './Routes';
import {SignInPrompt} from './SignInPrompt';

const Stack = createNativeStackNavigator<RouteParams>();

export function RootNavigator({isSignedIn}: {isSignedIn: boolean}) {
  const isExpired = useAppSelector(selectIsSessionExpired);
  return (
    <Stack.Navigator
      screenOptions={{headerShown: false}}
      layout={({children, state}) => (
        <>
          {children}
          {isExpired && <SignInPrompt routeName={state.routes[state.index]?.name} />}
        </>
      )}
    >
      {isSignedIn && (
        <>
          <Stack.Screen name="Projects" component={ProjectsScreen} />
          <Stack.Screen name="ProjectEditor" component={ProjectEditorScreen} />
          <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
          <Stack.Screen name="AddMany" component={AddManyScreen} />
          <Stack.Screen name="TapEditor" component={TapEditorScreen} />
          <Stack.Screen name="Camera" component={CameraScreen} />
          <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
          <Stack.Screen name="Device" component={DeviceScreen} />
          <Stack.Screen
            name="RunWizard"
            component={RunWizardScreen}
            options={{gestureEnabled: false}}
          />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="ReportViewer" component={ReportViewerScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
        </>
      )}
      {(!isSignedIn || isExpired) && (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
